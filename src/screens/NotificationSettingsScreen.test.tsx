import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { flushPromises, pressControl, renderApp } from '../../dev/testing/renderApp';
import { SUMMARY_CLOSET } from '../../dev/testing/summaryData';

async function openNotificationSettings(permission) {
  const app = await renderApp({
    items: SUMMARY_CLOSET,
    configureServices: ({ notifications }) => (notifications.permission = permission),
  });
  await pressControl('Settings');
  await pressControl(/^Notifications/);
  return app;
}

it('moves the schedule to the saved time', async () => {
  const app = await openNotificationSettings('granted');
  await pressControl('Time, 07:30');
  await pressControl('Later hour');
  await pressControl('Save');

  expect(screen.getByText('Today, 08:30')).toBeOnTheScreen();
  expect(new Date(app.services.notifications.scheduled[0].time)).toEqual(new Date(2027, 0, 12, 8, 30));
});

it('cancels the schedule when both switches are turned off', async () => {
  const app = await openNotificationSettings('granted');
  for (const name of ['Daily outfit', 'Outerwear alert']) {
    fireEvent(screen.getByLabelText(name), 'valueChange', false);
    await flushPromises();
  }

  expect(screen.getByText('Both notifications are off.')).toBeOnTheScreen();
  expect(app.services.notifications.scheduled).toEqual([]);
});

it('offers the prompt, then the system settings once the permission is refused', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const app = await openNotificationSettings('undetermined');
  app.services.notifications.permissionAfterRequest = 'blocked';
  await pressControl('Allow notifications');
  await pressControl('Open settings');

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

it('picks up a permission that was granted in the system settings', async () => {
  const app = await openNotificationSettings('blocked');
  app.services.notifications.permission = 'granted';
  act(() => app.session.setState({ foregroundCount: 1 }));
  await flushPromises();

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(app.services.notifications.scheduled).toHaveLength(7);
});
