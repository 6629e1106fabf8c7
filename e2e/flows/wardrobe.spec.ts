import { expect, test } from '@playwright/test';

import { openApp, openTab, pressButton } from '../support/app';

test('the Closet keeps its scroll position after an item is edited', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await openTab(page, 'Closet');
  await page.getByRole('button', { name: 'navy blazer' }).hover();
  await page.mouse.wheel(0, 400);
  const tile = page.getByRole('button', { name: /^black t-shirt/ });
  await tile.hover();
  const positionBefore = await tile.boundingBox();

  await tile.click();
  await pressButton(page, 'Add to favourites');
  await pressButton(page, 'Back');

  await expect(tile).toHaveAccessibleName('black t-shirt, favourite');
  expect(await tile.boundingBox()).toEqual(positionBefore);
});

test('an item dragged on the canvas keeps its position after a restart', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  const openCanvas = async (): Promise<void> => {
    await openTab(page, 'Outfits');
    await pressButton(page, 'Rainy Tuesday, Everyday');
    await pressButton(page, 'Edit on canvas');
  };
  const coat = page.getByRole('radio', { name: /coat/ });
  await openCanvas();
  await coat.hover();
  const { x, y, width, height } = (await coat.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 100, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Save outfit');
  await expect(coat).toBeHidden();
  await page.reload();
  await openCanvas();

  await expect.poll(async () => (await coat.boundingBox())?.x).toBeLessThan(x - 60);
});

test('an outfit is shared as an image', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await openTab(page, 'Outfits');
  await pressButton(page, 'Rainy Tuesday, Everyday');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share as image');

  expect((await download).suggestedFilename()).toBe('togs-outfit.png');
});

test('a test purchase unlocks the statistics, also after a restart', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  await openTab(page, 'Stats');
  await pressButton(page, 'Upgrade');
  await pressButton(page, 'Purchase');
  await expect(page.getByRole('heading', { name: 'Your colours' })).toBeVisible();

  await page.reload();
  await openTab(page, 'Stats');

  await expect(page.getByRole('heading', { name: 'Your colours' })).toBeVisible();
});

test('a development build offers the demo closet', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Load demo closet');
  await openTab(page, 'Closet');

  await expect(page.getByText('24/30')).toBeVisible();
});
