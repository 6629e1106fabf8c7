import type { TransferOptions } from '../storage/archive/transferLoop';
import { writeArchive } from '../storage/archive/writeArchive';
import type { AppContext } from './appContext';
import { getToday } from './clockActions';

/** Writes the wardrobe to a temporary ZIP file and resolves to its URI. A failure leaves no file. */
export async function createExport(app: AppContext, options: TransferOptions = {}): Promise<string> {
  const { archiveFiles, images, getNow } = app.services;
  const writer = archiveFiles.createArchive(`togs-${getToday(app)}.zip`);
  try {
    await writeArchive(writer, { data: app.data.getState(), images, exportedAt: getNow() }, options);
  } catch (error) {
    writer.discard();
    throw error;
  }
  return writer.finish();
}

export function shareExport({ services }: AppContext, uri: string): Promise<void> {
  return services.sharing.shareFile(uri, 'application/zip');
}
