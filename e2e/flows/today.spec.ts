import { expect, test } from '@playwright/test';

import { openApp, pressButton } from '../support/app';

test('onboarding with a typed city ends on Today with that city', async ({ page }) => {
  await openApp(page, { showsOnboarding: true, locationPermission: 'denied' });
  await pressButton(page, 'Get started');
  await pressButton(page, 'Enter city manually');
  await page.getByRole('searchbox').fill('portland, maine');
  await pressButton(page, 'Portland, Maine, United States');
  await pressButton(page, 'Not now');

  await expect(page.getByText('Portland · Tue 12 Jan')).toBeVisible();
});

test('Today fits 390 × 844 without scrolling', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });

  await expect(page.getByRole('button', { name: 'Wear today' })).toBeInViewport({ ratio: 1 });
  const scrollView = page.getByTestId('today-scroll-view');
  expect(await scrollView.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
});

test('a swipe returns to the earlier outfit', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await pressButton(page, 'Regenerate, 3 left');
  await expect(page.getByLabel('Outfit 2 of 2')).toBeVisible();

  await page.mouse.move(100, 480);
  await page.mouse.down();
  await page.mouse.move(300, 480, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByLabel('Outfit 1 of 2')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Regenerate, 2 left' })).toBeVisible();
});

test('an unsaved outfit is shared as an image', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await pressButton(page, 'Share outfit');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share as image');
  expect((await download).suggestedFilename()).toBe('togs-outfit.png');
});

test('a saved and worn outfit survives a restart', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await pressButton(page, 'Save outfit');
  await pressButton(page, 'Wear today');
  await expect(page.getByRole('button', { name: 'Worn today' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Worn today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
});
