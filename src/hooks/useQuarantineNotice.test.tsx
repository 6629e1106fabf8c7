import { screen } from '@testing-library/react-native';

import { pressControl, relaunchApp, renderApp } from '../../dev/testing/renderApp';
import { createAppContext } from '../stores/appContext';
import { defineBackgroundRefresh } from '../stores/backgroundRefresh';

const NOTICE_TITLE = "1 saved record couldn't be opened";

async function launchAfterBackgroundQuarantine() {
  const app = await renderApp();
  app.services.storage.rows.set('items/shirt', '{');
  defineBackgroundRefresh(createAppContext(app.services));
  await app.services.backgroundTask.runTask();
  return relaunchApp(app);
}

it('reports a record that a background refresh quarantined', async () => {
  await launchAfterBackgroundQuarantine();
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it('repeats a notice that the user has not closed', async () => {
  await relaunchApp(await launchAfterBackgroundQuarantine());
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it('does not repeat a notice that the user has closed', async () => {
  const app = await launchAfterBackgroundQuarantine();
  await pressControl('OK');
  await relaunchApp(app);
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
