import { createExport } from '../../src/stores/exportActions';
import { applyImport, openImport, type PendingImport } from '../../src/stores/importActions';
import type { TestApp } from './testApp';

export async function exportArchive(app: TestApp): Promise<Uint8Array> {
  await createExport(app);
  const { exportedBytes } = app.services.archiveFiles;
  if (!exportedBytes) throw new Error('createExport wrote no file');
  return exportedBytes;
}

export async function openArchive(app: TestApp, bytes: Uint8Array): Promise<PendingImport> {
  app.services.archiveFiles.pickedBytes = bytes;
  const pendingImport = await openImport(app);
  if (!pendingImport) throw new Error('openImport picked no file');
  return pendingImport;
}

export async function importArchive(app: TestApp, bytes: Uint8Array): Promise<void> {
  const { archive, close } = await openArchive(app, bytes);
  await applyImport(app, archive).finally(close);
}
