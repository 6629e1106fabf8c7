import { test } from '@playwright/test';

import { captureScreen, openApp, openTab, pressButton } from '../support/app';

test('outfits and canvas', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await openTab(page, 'Outfits');
  await captureScreen(page, 'outfits');

  await page.getByRole('radio', { name: 'Favourites' }).click();
  await captureScreen(page, 'outfits-favourites');
  await page.getByRole('radio', { name: 'Saved' }).click();

  await pressButton(page, 'Rainy Tuesday, Everyday');
  await captureScreen(page, 'outfit-detail');
  await pressButton(page, 'Wear today');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'outfit-rename');
  await pressButton(page, 'Save');

  await pressButton(page, 'Edit on canvas');
  await captureScreen(page, 'canvas');
  await page.getByRole('radio', { name: /coat/ }).click();
  await pressButton(page, 'Rotate right');
  await captureScreen(page, 'canvas-selected');
  await pressButton(page, 'Items');
  await captureScreen(page, 'canvas-items');
});

test('calendar', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await openTab(page, 'Outfits');
  await pressButton(page, 'Calendar');
  await page.getByRole('radio', { name: '15 January 2027' }).click();
  await pressButton(page, 'Plan an outfit');
  await captureScreen(page, 'calendar-plan');

  await pressButton(page, 'Friday at the office, Work');
  await page.getByRole('radio', { name: /^8 January 2027/ }).click();
  await captureScreen(page, 'calendar');
});

test('empty outfits', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Outfits');
  await captureScreen(page, 'outfits-empty');
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await captureScreen(page, 'outfits-favourites-empty');
  await page.getByRole('radio', { name: 'Saved' }).click();

  await pressButton(page, 'New outfit');
  await captureScreen(page, 'canvas-nothing-to-choose');
  await pressButton(page, 'Close');
  await captureScreen(page, 'canvas-empty');
});
