import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { openApp, pressButton } from '../support/app';
import { chooseImportFile, downloadExport } from '../support/archives';

function readWardrobe(page: Page): Promise<{ items: object; savedOutfitIds: string[]; imageSizes: object }> {
  return page.evaluate(async () => {
    const { data, services } = window.togs.app;
    const imageSizes: Record<string, number> = {};
    for (const fileName of await services.images.listFileNames()) {
      imageSizes[fileName] = (await services.images.readBytes(fileName)).length;
    }
    const { items, outfits } = data.getState();
    const savedOutfitIds = [...outfits.values()].filter((outfit) => outfit.saved).map((outfit) => outfit.id);
    return { items: Object.fromEntries(items), savedOutfitIds: savedOutfitIds.sort(), imageSizes };
  });
}

test('an export restores the wardrobe after all data is deleted', async ({ page }) => {
  await openApp(page, { hasDemoCloset: true });
  const expectedWardrobe = await readWardrobe(page);
  expect(expectedWardrobe.items).not.toEqual({});
  await pressButton(page, 'Settings');
  const exportPath = await downloadExport(page);

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect.poll(() => page.evaluate(() => window.togs.app.services.images.listFileNames())).toEqual([]);
  expect(await readWardrobe(page)).toEqual({ items: {}, savedOutfitIds: [], imageSizes: {} });

  for (const name of ['Get started', 'Allow', 'Not now']) await pressButton(page, name);
  await pressButton(page, 'Settings');
  await chooseImportFile(page, exportPath);
  await pressButton(page, 'Import');
  await expect(page.getByText('Import complete.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  expect(await readWardrobe(page)).toEqual(expectedWardrobe);
});

test('a truncated export is refused with its cause', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  const buffer = readFileSync('dev/testing/fixtures/format-1/export.zip').subarray(0, 10_000);

  await chooseImportFile(page, { name: 'togs.zip', mimeType: 'application/zip', buffer });

  await expect(page.getByText(/This file is incomplete/)).toBeVisible();
  expect((await readWardrobe(page)).items).toEqual({});
});
