import { test } from '@playwright/test';

import { captureScreen, openApp, pressButton } from '../support/app';

test('developer menu', async ({ page }) => {
  await openApp(page, { showsOnboarding: true, showsDeveloperMenu: true });
  await captureScreen(page, 'developer-demo-offer');
  await pressButton(page, 'Start empty');
  await pressButton(page, 'Developer menu');
  await captureScreen(page, 'developer-menu');
});
