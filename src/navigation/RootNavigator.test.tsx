import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pressControl, renderApp } from '../../dev/testing/renderApp';

async function openCalendar() {
  const app = await renderApp();
  await openTab('Outfits');
  await pressControl('Calendar');
  return app;
}

it('opens Today when the notification is tapped', async () => {
  const app = await openCalendar();
  await act(async () => app.services.notifications.emitTap());
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('opens Today when a widget is tapped', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  await openCalendar();
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({ url: 'togs://today' })));
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
