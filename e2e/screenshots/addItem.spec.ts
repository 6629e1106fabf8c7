import { expect, test, type Page } from '@playwright/test';

import { captureScreen, openApp, openTab, pressButton } from '../support/app';
import { addPhotos, repeatGarmentPhotos } from '../support/photos';

function closeSheet(page: Page): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

/** Holds back analysis requests until the returned function is called. */
async function deferAnalysis(page: Page): Promise<() => void> {
  let sendRequests = (): void => undefined;
  const permission = new Promise<void>((resolve) => (sendRequests = resolve));
  await page.route('**/v1/analyze', (route) => permission.then(() => route.continue()));
  return sendRequests;
}

test('add item', async ({ page }) => {
  await openApp(page);
  const sendRequests = await deferAnalysis(page);
  await addPhotos(page, ['shirt']);
  await expect(page.getByText('Removing background…')).toBeVisible();
  await captureScreen(page, 'add-item-progress');

  sendRequests();
  await expect(page.getByText('Use original photo')).toBeVisible();
  await captureScreen(page, 'add-item-review');
  await pressButton(page, 'More types');
  await captureScreen(page, 'add-item-types');
  await closeSheet(page);
  await pressButton(page, /^Category/);
  await captureScreen(page, 'add-item-category');
  await closeSheet(page);
  await pressButton(page, /^Colours/);
  await captureScreen(page, 'add-item-colors');
  await closeSheet(page);
  await pressButton(page, 'Use original photo');
  await pressButton(page, 'Rotate photo');
  await captureScreen(page, 'add-item-original-rotated');

  await page.getByLabel(/^Price/).fill('about ten');
  await page.getByLabel('Tags', { exact: true }).fill('office, linen');
  await page.keyboard.press('Enter');
  await page.getByLabel('Notes').fill('Size M. Wash at 30°.');
  await page.getByLabel('Notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-item-details');
  await pressButton(page, 'Close');
  await captureScreen(page, 'add-item-discard');
});

test('add item without the server', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.togs.controls.setState({ isOffline: true }));
  await addPhotos(page, ['trousers']);
  await expect(page.getByText(/You're offline\. Save now/)).toBeVisible();
  await captureScreen(page, 'add-item-offline');

  await page.evaluate(() => window.togs.controls.setState({ isOffline: false, serverMode: 'timeout' }));
  await expect(page.getByText(/Can't reach Togs\. Save now/)).toBeVisible();
  await captureScreen(page, 'add-item-unreachable');

  await page.evaluate(() => window.togs.controls.setState({ serverMode: 'unavailable' }));
  await pressButton(page, 'Retry');
  await expect(page.getByText("Couldn't detect; fill in manually")).toBeVisible();
  await captureScreen(page, 'add-item-failed');
});

test('bulk add and edit', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  const sendRequests = await deferAnalysis(page);
  await addPhotos(page, [...repeatGarmentPhotos(7), 'floor']);
  await expect(page.getByRole('button', { name: /^(Save|Upgrade to save)/ }).last()).toBeEnabled({
    timeout: 60_000,
  });
  await captureScreen(page, 'bulk-add-progress');

  sendRequests();
  await expect(page.getByText('8 of 8 ready')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'bulk-add-ready');

  await pressButton(page, 'Close');
  await openTab(page, 'Closet');
  await page
    .getByRole('button', { name: /sweater/ })
    .first()
    .click();
  await pressButton(page, /^Edit/);
  await captureScreen(page, 'edit-item');
});

test('bulk add without photos', async ({ page }) => {
  await openApp(page);
  await addPhotos(page, ['shirt', 'shoes']);
  await expect(page.getByText('2 of 2 ready')).toBeVisible();
  for (const remainingCount of [1, 0]) {
    await page
      .getByRole('button', { name: /^Remove/ })
      .first()
      .click();
    await pressButton(page, 'Discard');
    await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(remainingCount);
  }
  await captureScreen(page, 'bulk-add-empty');
});
