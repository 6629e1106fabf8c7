import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { openApp, openTab, pressButton } from '../support/app';
import { addPhotos, repeatGarmentPhotos } from '../support/photos';

const GARMENTS = [
  { photo: 'shirt', category: 'Top' },
  { photo: 'trousers', category: 'Bottom' },
  { photo: 'shoes', category: 'Shoes' },
] as const;

function readCutouts(page: Page): Promise<number[][]> {
  return page.evaluate(() => {
    const { data, services } = window.togs.app;
    return Promise.all(
      [...data.getState().items.values()].map(async (item) => [
        ...(await services.images.readBytes(item.imageCutoutPath ?? '')),
      ]),
    );
  });
}

async function getOpaqueFraction(pngBytes: number[]): Promise<number> {
  const { channels } = await sharp(Buffer.from(pngBytes)).ensureAlpha().stats();
  return (channels[3]?.mean ?? 0) / 255;
}

test('three photos become cut-outs and an outfit, and survive a restart', async ({ page }) => {
  await openApp(page);
  for (const { photo, category } of GARMENTS) {
    await addPhotos(page, [photo]);
    await expect(page.getByRole('button', { name: `Category, ${category}` })).toBeVisible();
    await pressButton(page, 'Save to closet');
  }
  await expect(page.getByText('3/30')).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByRole('button', { name: 'Wear today' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Wear today' })).toBeVisible();
  const cutouts = await readCutouts(page);
  expect(cutouts).toHaveLength(3);
  for (const cutout of cutouts) {
    const opaqueFraction = await getOpaqueFraction(cutout);
    expect(opaqueFraction).toBeGreaterThan(0.3);
    expect(opaqueFraction).toBeLessThan(0.9);
  }
});

test('a photo without a garment opens a blank form', async ({ page }) => {
  await openApp(page);
  await addPhotos(page, ['floor']);

  await expect(page.getByText("Couldn't detect; fill in manually")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Category, Choose' })).toBeVisible();
});

test('a saved rotation swaps the width and height of the cut-out', async ({ page }) => {
  const getAspectRatio = (): Promise<number> =>
    page.evaluate(() => {
      const { items, drafts } = window.togs.app.data.getState();
      return [...items.values(), ...drafts.values()][0]?.imageAspectRatio ?? 0;
    });
  await openApp(page);
  await addPhotos(page, ['trousers']);
  await pressButton(page, 'Rotate photo');
  const aspectRatio = await getAspectRatio();

  await pressButton(page, 'Save to closet');

  await expect(page.getByText('1/30')).toBeVisible();
  expect(await getAspectRatio()).toBeCloseTo(1 / aspectRatio, 1);
});

test('thirty photos take three taps outside the picker', async ({ page }) => {
  await openApp(page);
  await addPhotos(page, repeatGarmentPhotos(30));
  await expect(page.getByText('30 of 30 ready')).toBeVisible({ timeout: 150_000 });
  await pressButton(page, 'Save all 30');

  await expect(page.getByText('30/30')).toBeVisible();
  await expect(page.getByText('Bottoms 10')).toBeVisible();
});

test('an offline bulk add survives a restart and completes online', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.togs.controls.setState({ isOffline: true }));
  await addPhotos(page, ['shirt', 'trousers']);
  await expect(page.getByRole('button', { name: 'Save all 2' })).toBeEnabled();

  await page.reload();
  await openTab(page, 'Closet');
  await pressButton(page, 'Review');

  await expect(page.getByText('2 of 2 ready')).toBeVisible();
});
