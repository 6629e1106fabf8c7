import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl, renderApp } from '../../dev/testing/renderApp';

const FIRST_LAUNCH = { settings: { hasCompletedOnboarding: false } };

it('states the free limits on the first slide', async () => {
  await renderApp(FIRST_LAUNCH);

  expect(screen.getByText(/Free for 30 items.*3 more suggestions a day/)).toBeOnTheScreen();
});

it('opens the city search when location is denied, and shows that city on Today', async () => {
  await renderApp({ ...FIRST_LAUNCH, configureServices: ({ location }) => (location.permission = 'denied') });
  await pressControl('Get started');
  await pressControl('Allow');

  fireEvent.changeText(screen.getByLabelText('Search for a city'), 'ZÜRICH ');
  await pressControl('Zürich, Zurich, Switzerland');
  await pressControl('Not now');

  expect(await screen.findByText('Zürich · Tue 12 Jan')).toBeOnTheScreen();
});

it('offers the system settings when notifications are blocked', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const app = await renderApp({
    ...FIRST_LAUNCH,
    configureServices: ({ notifications }) => {
      notifications.getPermission = notifications.requestPermission = async () => 'blocked';
    },
  });
  await pressControl('Get started');
  await pressControl('Skip');
  await pressControl('Turn on notifications');

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalled();
  expect(app.data.getState().settings.hasCompletedOnboarding).toBe(true);
});
