import { expect, test } from '@playwright/test';

import { captureScreen, openApp, openTab, pressButton } from '../support/app';

test('unreadable storage', async ({ page }) => {
  await openApp(page, { isStorageUnreadable: true });
  await expect(page.getByText("Couldn't open your wardrobe")).toBeVisible();
  await captureScreen(page, 'error-load');
});

test('render error', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  // Expo's development overlay would cover the app's own error screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
  await expect(page.getByRole('button', { name: /^Regenerate/ })).toBeEnabled();
  await page.evaluate(() => {
    window.togs.app.services.images.getUri = () => {
      throw new Error('getUri failed');
    };
  });
  await openTab(page, 'Closet');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});

test('corrupt record', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await page.evaluate(() =>
    window.togs.app.services.storage.multiSet([['items/tan-bag', '{"version":1,"rec']]),
  );
  await page.reload();
  await expect(page.getByText("1 saved record couldn't be opened")).toBeVisible();
  await captureScreen(page, 'error-quarantine');
});

test('missing image', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await page.evaluate(async () => {
    const { images } = window.togs.app.services;
    const fileNames = await images.listFileNames();
    await Promise.all(fileNames.filter((name) => name.startsWith('olive-sweater')).map(images.remove));
  });
  await page.reload();
  await openTab(page, 'Closet');
  await expect(page.getByTestId('missing-image').last()).toBeVisible();
  await captureScreen(page, 'error-missing-image');
  await pressButton(page, 'olive sweater, favourite');
  await captureScreen(page, 'error-missing-image-detail');
});

test('failed write of the daily outfit', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await expect(page.getByRole('button', { name: /^Regenerate/ })).toBeEnabled();
  await page.evaluate(async () => {
    const { data } = window.togs.app;
    const { update } = data;
    data.update = () => Promise.reject(new Error('SQLITE_FULL'));
    await update(() => ({ dailySuggestions: new Map() }));
  });
  await expect(page.getByText("Couldn't save today's outfit")).toBeVisible();
  await captureScreen(page, 'error-today-save');
});
