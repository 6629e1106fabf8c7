import { expect, test, type Page } from '@playwright/test';

import { captureScreen, openApp, pressButton } from '../support/app';

async function openSettingsRow(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

test('notification settings and widget guide', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await expect(page.getByRole('button', { name: /^Regenerate/ })).toBeEnabled();
  await openSettingsRow(page, /^Notifications/);
  await captureScreen(page, 'notifications-not-allowed');
  await pressButton(page, 'Allow notifications');
  await captureScreen(page, 'notifications');
  await pressButton(page, /^Time/);
  await captureScreen(page, 'notifications-time');
  await pressButton(page, 'Save');

  await pressButton(page, 'Back');
  await pressButton(page, 'Home screen widget');
  await captureScreen(page, 'widget-guide');

  await page.evaluate(() => window.togs.app.session.setState({ now: new Date(2027, 0, 12, 15, 0) }));
  await captureScreen(page, 'widget-guide-stale');
  await page.getByRole('radio', { name: 'Small' }).click();
  await captureScreen(page, 'widget-guide-small');
});

test('refused permission and empty closet', async ({ page }) => {
  await openApp(page, { isWeatherUnreachable: true });
  await page.evaluate(() => {
    window.togs.fakes.notifications.permission = 'blocked';
  });
  await openSettingsRow(page, /^Notifications/);
  await captureScreen(page, 'notifications-refused');

  await pressButton(page, 'Back');
  await pressButton(page, 'Home screen widget');
  await captureScreen(page, 'widget-guide-empty');
});
