import type { Page } from '@playwright/test';

import { openTab, pressButton } from './app';

export type PhotoName = 'shirt' | 'trousers' | 'shoes' | 'floor';

async function pickFiles(page: Page, buttonName: string, names: PhotoName[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(names.map((name) => `e2e/photos/${name}.jpg`));
}

/** Picks the photos from the Closet's add button, which takes two taps. */
export async function addPhotos(page: Page, names: PhotoName[]): Promise<void> {
  await openTab(page, 'Closet');
  await page.getByRole('button', { name: 'Add', exact: true }).last().click();
  await pickFiles(page, 'Choose photos', names);
}

export function repeatGarmentPhotos(count: number): PhotoName[] {
  const names = ['shirt', 'trousers', 'shoes'] as const;
  return Array.from({ length: count }, (_, index) => names[index % names.length] ?? 'shirt');
}
