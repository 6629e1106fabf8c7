import type { FileChooser, Page } from '@playwright/test';

import { pressButton } from './app';

export async function chooseImportFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import,/);
  await (await fileChooser).setFiles(file);
}

/** Exports from Settings and resolves to the path of the downloaded file. */
export async function downloadExport(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export,/);
  return (await download).path();
}
