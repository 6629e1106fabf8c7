import { test } from '@playwright/test';

import { captureScreen, openApp, openTab, pressButton } from '../support/app';

test('premium statistics', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true, isPremium: true });
  await openTab(page, 'Stats');
  await captureScreen(page, 'stats');

  await page.getByTestId('statistics').evaluate((scrollView) => scrollView.scrollBy(0, 100));
  await page.getByRole('heading', { name: 'Cost per wear' }).waitFor();
  const lastLink = page.getByRole('button', { name: /^See all/ }).last();
  await lastLink.scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-rankings');
  await lastLink.click();
  await captureScreen(page, 'stats-item-list');
});

test('locked statistics and paywall', async ({ page }) => {
  // Dark mode needs premium, so these screens are always light.
  await openApp(page, { hasDemoCloset: true, isDark: false });
  await openTab(page, 'Stats');
  await captureScreen(page, 'stats-locked');

  await pressButton(page, 'Upgrade');
  await captureScreen(page, 'paywall');

  await page.evaluate(() => Object.assign(window.togs.billing, { purchaseStatus: 'refused' }));
  await pressButton(page, 'Purchase');
  await captureScreen(page, 'paywall-refused');

  await page.evaluate(() => {
    Object.assign(window.togs.billing, { purchaseStatus: 'purchased' });
    window.togs.app.services.storage.multiSet = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressButton(page, 'Purchase');
  await page.getByText(/^Your purchase went through/).waitFor();
  await captureScreen(page, 'paywall-unsaved');
  await pressButton(page, 'Close');

  await page.evaluate(() => Object.assign(window.togs.billing, { plans: [] }));
  await pressButton(page, 'Upgrade');
  await captureScreen(page, 'paywall-unavailable');
});

test('empty statistics', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Stats');
  await captureScreen(page, 'stats-empty');
});
