import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { buildItem } from '../../dev/testing/records';
import { openTab, pressControl, renderApp, waitForTabTransition } from '../../dev/testing/renderApp';

async function openCalendar() {
  const app = await renderApp();
  await openTab('Outfits');
  await pressControl('Calendar');
  return app;
}

async function tapNotification(app) {
  await act(async () => app.services.notifications.emitTap());
  await waitForTabTransition();
}

it('opens Today when the notification is tapped', async () => {
  const app = await openCalendar();
  await tapNotification(app);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('opens Today when a widget is tapped', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener');
  await openCalendar();
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({ url: 'togs://today' })));
  await waitForTabTransition();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('closes the sheet of a tab when the notification is tapped', async () => {
  const app = await renderApp({ items: [buildItem('shirt', 'shirt')] });
  await openTab('Closet');
  await pressControl('Filter and sort');
  await tapNotification(app);
  expect(screen.queryByRole('heading', { name: 'Filter and sort' })).toBeNull();
});

it('dismisses a confirmation when the notification is tapped', async () => {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl('Delete all data');
  await tapNotification(app);
  expect(screen.queryByText('Delete all data?')).toBeNull();
});

it('collapses the add button when its tab loses focus', async () => {
  await renderApp();
  await openTab('Closet');
  await pressControl('Add');
  await openTab('Stats');
  await openTab('Closet');
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('pops one screen on a double tap of Back', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Credits');
  const backButton = screen.getByRole('button', { name: 'Back' });
  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it("closes a sheet, and not its screen, on Android's back button", async () => {
  await openCalendar();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Log an outfit');
  // React Native calls the newest listener first.
  await act(async () => addListener.mock.lastCall[1]());
  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});
