import { expect, test, type Page } from '@playwright/test';

import type { Item } from '../../src/types/item';
import { captureScreen, openApp, pressButton } from '../support/app';

async function waitForOutfit(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /^Regenerate/ })).toBeEnabled();
}

/** Applies `changes` to every item of the closet. */
function updateAllItems(page: Page, changes: Partial<Item>): Promise<void> {
  return page.evaluate(
    (itemChanges) =>
      window.togs.app.data.update(({ items }) => ({
        items: new Map([...items].map(([id, item]) => [id, { ...item, ...itemChanges }])),
      })),
    changes,
  );
}

test('onboarding and city search', async ({ page }) => {
  await openApp(page, { showsOnboarding: true, locationPermission: 'undetermined' });
  await captureScreen(page, 'onboarding-welcome');
  await pressButton(page, 'Get started');
  await captureScreen(page, 'onboarding-location');
  await pressButton(page, 'Enter city manually');
  await captureScreen(page, 'city-search');
  await page.getByRole('searchbox').fill('atlantida do sul');
  await captureScreen(page, 'city-search-no-results');
  await page.getByRole('searchbox').fill('port');
  await captureScreen(page, 'city-search-results');
  await pressButton(page, /^Portland, Oregon/);
  await captureScreen(page, 'onboarding-notifications');
});

test('outfit and its actions', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await waitForOutfit(page);
  await captureScreen(page, 'today');
  await pressButton(page, 'Share outfit');
  await captureScreen(page, 'today-share');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, /(jeans|trousers|skirt)$/);
  await captureScreen(page, 'today-item-menu');
  await pressButton(page, /^Swap/);
  await captureScreen(page, 'today-swap');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, /(jeans|trousers|skirt)$/);
  await pressButton(page, /^Keep/);
  await pressButton(page, /^Regenerate/);
  await expect(page.getByLabel('Outfit 2 of 2')).toBeVisible();
  await captureScreen(page, 'today-kept-item');

  await page.getByRole('radio', { name: 'Party' }).click();
  await expect(page.getByLabel('Outfit 3 of 3')).toBeVisible();
  await pressButton(page, 'Save outfit');
  await pressButton(page, 'Wear today');
  await captureScreen(page, 'today-worn');
});

test('planned outfit that does not suit the weather', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true, weatherScenario: 'snow' });
  await waitForOutfit(page);
  await page.evaluate(() => {
    const plan = { date: '2027-01-12', outfitId: 'demo-outfit-2' };
    return window.togs.app.data.update(() => ({ plannedOutfits: new Map([[plan.date, plan]]) }));
  });
  await expect(page.getByText('Planned for today')).toBeVisible();
  await captureScreen(page, 'today-planned');
});

test('offline', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true, weatherScenario: 'hot', isPremium: true });
  await waitForOutfit(page);
  await page.evaluate(() => window.togs.controls.setState({ isOffline: true }));
  await captureScreen(page, 'today-offline');
});

test('loading', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await waitForOutfit(page);
  // The forecast request and every later write stay pending, which holds both skeletons on screen.
  await page.evaluate(async () => {
    const { app, weather } = window.togs;
    const { update } = app.data;
    weather.getForecast = app.data.update = () => new Promise<never>(() => undefined);
    await update(() => ({ weatherSnapshot: null, dailySuggestions: new Map() }));
  });
  await captureScreen(page, 'today-loading');
});

test('no forecast', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true, isWeatherUnreachable: true });
  await waitForOutfit(page);
  await captureScreen(page, 'today-no-forecast');
});

test('no location', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true, locationPermission: 'blocked' });
  await waitForOutfit(page);
  await captureScreen(page, 'today-no-location');
  await pressButton(page, 'Choose a city');
  await captureScreen(page, 'city-search-blocked');
});

test('incomplete closet', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await waitForOutfit(page);

  await updateAllItems(page, { isInLaundry: true });
  await expect(page.getByText('Laundry day')).toBeVisible();
  await captureScreen(page, 'today-laundry');
  await pressButton(page, 'Mark all clean');
  await waitForOutfit(page);

  await updateAllItems(page, { formality: 2 });
  await page.getByRole('radio', { name: 'Party' }).click();
  await captureScreen(page, 'today-no-occasion-outfit');
  await pressButton(page, 'Choose from my closet');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'today-occasion-picker');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.evaluate(() =>
    window.togs.app.data.update(({ items }) => ({
      items: new Map([...items].filter(([id]) => id === 'striped-shirt')),
    })),
  );
  await expect(page.getByText('Two more to go')).toBeVisible();
  await captureScreen(page, 'today-partial-closet');

  await page.evaluate(() => window.togs.app.data.update(() => ({ items: new Map() })));
  await captureScreen(page, 'today-empty-closet');
});
