import { act, render, screen } from '@testing-library/react-native';

import { App } from './App';
import { buildItem } from './dev/testing/records';
import { openTab, pressControl, relaunchApp, renderApp } from './dev/testing/renderApp';
import { createTestApp } from './dev/testing/testApp';
import { createAppContext } from './src/stores/appContext';
import { refreshClock } from './src/stores/clockActions';

const items = [buildItem('shirt', 'shirt'), buildItem('coat', 'coat')];

async function renderWithUnreadableStorage() {
  const { services } = await createTestApp({ items });
  const multiGet = jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('SQLITE_IOERR'));
  const rowsBefore = new Map(services.storage.rows);
  render(<App app={createAppContext(services)} />);
  await screen.findByText("Couldn't open your wardrobe");
  return { services, multiGet, rowsBefore };
}

it('overwrites nothing after a failed read', async () => {
  const { services, rowsBefore } = await renderWithUnreadableStorage();
  expect(services.storage.rows).toEqual(rowsBefore);
});

it('opens the wardrobe on Retry after a failed read', async () => {
  const { multiGet } = await renderWithUnreadableStorage();
  multiGet.mockRestore();
  await pressControl('Retry');
  await openTab('Closet');
  expect(screen.getByText('2/30')).toBeOnTheScreen();
});

it('reports a corrupt record and opens the rest', async () => {
  const app = await renderApp({ items });
  app.services.storage.rows.set('items/coat', '{"version":1,"rec');
  await relaunchApp(app);
  expect(screen.getByText("1 saved record couldn't be opened")).toBeOnTheScreen();
  await pressControl('OK');
  await openTab('Closet');
  expect(screen.getByRole('button', { name: 'black shirt' })).toBeOnTheScreen();
});

it('recovers from an error in a screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp({ items });
  const getUri = jest.spyOn(app.services.images, 'getUri').mockImplementation(() => {
    throw new Error('getUri failed');
  });
  await openTab('Closet');
  getUri.mockRestore();
  await pressControl('Back to Today');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  logError.mockRestore();
});

it('falls back from dark to light when premium lapses', async () => {
  const setScheme = jest.fn();
  const app = await renderApp({
    isPremium: true,
    settings: { darkMode: true },
    configureServices: (services) => (services.setNativeColorScheme = setScheme),
  });
  app.services.setNow(new Date(2028, 1, 1));
  await act(async () => refreshClock(app));
  expect(setScheme.mock.calls).toEqual([['dark'], ['light']]);
});
