import { test } from '@playwright/test';

import { captureScreen, openApp, openTab, pressButton } from '../support/app';

test('closet', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await openTab(page, 'Closet');
  await captureScreen(page, 'closet');

  await pressButton(page, 'Add');
  await captureScreen(page, 'closet-add-choices');
  await pressButton(page, 'Add');

  await pressButton(page, 'Filter and sort');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await captureScreen(page, 'closet-filter-sheet');
  await pressButton(page, /^Show/);
  await captureScreen(page, 'closet-filtered');

  await page.getByRole('searchbox').fill('tuxedo');
  await captureScreen(page, 'closet-no-match');
  await pressButton(page, 'Clear filters');

  await page.getByRole('button', { name: 'olive sweater, favourite' }).click({ delay: 900 });
  await captureScreen(page, 'closet-selection');
  await pressButton(page, 'Wash');
  await captureScreen(page, 'closet-laundry');
});

test('empty closet', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Closet');
  await captureScreen(page, 'closet-empty');
});

test('item detail', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true, isPremium: true });
  await openTab(page, 'Closet');
  await pressButton(page, 'olive sweater, favourite');
  await captureScreen(page, 'item-detail');

  await page.getByRole('switch', { name: 'Archived' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'item-detail-fields');

  await pressButton(page, 'Delete');
  await captureScreen(page, 'item-delete-warning');
});
