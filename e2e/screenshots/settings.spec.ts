import { expect, test, type Page } from '@playwright/test';

import { captureScreen, openApp, pressButton } from '../support/app';
import { chooseImportFile } from '../support/archives';

const EXPORT_PATH = 'dev/testing/fixtures/format-1/export.zip';

async function captureSheet(page: Page, name: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await captureScreen(page, name);
  await sheet.getByRole('button', { name: 'Close' }).click();
}

test('settings', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await page.evaluate(() => Object.assign(window.togs.fakes.notifications, { permission: 'blocked' }));
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /^Default occasion/);
  await captureSheet(page, 'settings-occasion');
  await pressButton(page, /^Personal fit/);
  await captureSheet(page, 'settings-personal-fit');
  await page.getByText(/^Togs \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-data');
  await pressButton(page, 'Delete all data');
  await captureSheet(page, 'settings-delete-all');

  for (const title of ['Privacy', 'Terms', 'Credits']) {
    await pressButton(page, title);
    await captureScreen(page, `settings-${title.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('settings of a subscriber, with export and import', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await page.evaluate(() => Object.assign(window.togs.fakes.notifications, { permission: 'granted' }));
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings-premium');

  await chooseImportFile(page, 'e2e/photos/shirt.jpg');
  await captureSheet(page, 'settings-import-error');
  await chooseImportFile(page, EXPORT_PATH);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings-import-preview');
  const settings = await page.evaluate(() => window.togs.app.data.getState().settings);
  await pressButton(page, 'Import');
  await expect(page.getByText('Import complete.')).toBeVisible();
  await expect(page.getByText('Import complete.')).toBeHidden();
  // The export turns dark mode on, which would override the variant.
  await page.evaluate(
    (previousSettings) => window.togs.app.data.update(() => ({ settings: previousSettings })),
    settings,
  );
  await chooseImportFile(page, EXPORT_PATH);
  await captureSheet(page, 'settings-import-nothing-new');

  // Large images advance the progress bar, and the fourth read never ends.
  await page.evaluate(() => {
    let readCount = 0;
    window.togs.app.services.images.readBytes = () =>
      ++readCount <= 3 ? Promise.resolve(new Uint8Array(3_000_000)) : new Promise(() => undefined);
  });
  await pressButton(page, /^Export,/);
  await expect(page.getByText('38%')).toBeVisible();
  await captureScreen(page, 'settings-export-progress');
});
