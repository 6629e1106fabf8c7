import {
  getImportPreview,
  getNewItems,
  getRestorablePaths,
  mergeBackup,
  type ImageInventory,
} from '../domain/backupMerge';
import { getImagePaths } from '../domain/garments';
import { getReferencedImagePaths } from '../domain/maintenance';
import { upsertRecords } from '../domain/records';
import { readArchive, type Archive } from '../storage/archive/readArchive';
import { transferFiles, type TransferOptions } from '../storage/archive/transferLoop';
import type { ImportPreview } from '../types/backup';
import type { Item } from '../types/item';
import type { AppContext } from './appContext';
import { removeImageFiles } from './itemActions';

/** A validated archive that awaits the user's confirmation. The caller closes it. */
export interface PendingImport {
  archive: Archive;
  preview: ImportPreview;
  close(): void;
}

interface ImageCopy {
  sourcePath: string;
  targetPath: string;
}

async function getImageInventory({ services }: AppContext, archive: Archive): Promise<ImageInventory> {
  return { storedPaths: new Set(await services.images.listFileNames()), archivedPaths: archive.imagePaths };
}

/** Picks and validates an archive without changing anything. Resolves to null when the user cancels. */
export async function openImport(app: AppContext): Promise<PendingImport | null> {
  const file = await app.services.archiveFiles.pickArchive();
  if (!file) return null;
  try {
    const archive = await readArchive(file);
    const images = await getImageInventory(app, archive);
    const preview = getImportPreview(app.data.getState(), archive.backup, images);
    return { archive, preview, close: () => file.close() };
  } catch (error) {
    file.close();
    throw error;
  }
}

/** Returns the new items and the images to copy. An image whose name is in use gets a new name. */
function planImageCopies(
  app: AppContext,
  archive: Archive,
  images: ImageInventory,
): { newItems: Item[]; copies: ImageCopy[] } {
  const data = app.data.getState();
  const usedPaths = new Set([...images.storedPaths, ...getReferencedImagePaths(data)]);
  const copies = [...data.items.values()]
    .flatMap((item) => getRestorablePaths(item, images))
    .map((path): ImageCopy => ({ sourcePath: path, targetPath: path }));

  const newItems = getNewItems(data, archive.backup).map((item): Item => {
    const targetPaths = new Map<string, string>();
    for (const sourcePath of new Set(getImagePaths(item))) {
      const targetPath = usedPaths.has(sourcePath) ? `${app.services.createId()}-${sourcePath}` : sourcePath;
      usedPaths.add(targetPath);
      targetPaths.set(sourcePath, targetPath);
      if (images.archivedPaths.has(sourcePath)) copies.push({ sourcePath, targetPath });
    }
    const getTargetPath = (path: string): string => targetPaths.get(path) ?? path;
    return {
      ...item,
      imageOriginalPath: getTargetPath(item.imageOriginalPath),
      imageCutoutPath: item.imageCutoutPath && getTargetPath(item.imageCutoutPath),
      imageThumbnailPath: getTargetPath(item.imageThumbnailPath),
    };
  });
  return { newItems, copies };
}

/**
 * Copies the images, then merges the records in one update, so a stored item always has its images.
 * A failure or an abort removes the copied images and changes no record.
 */
export async function applyImport(
  app: AppContext,
  archive: Archive,
  options: TransferOptions = {},
): Promise<void> {
  const { newItems, copies } = planImageCopies(app, archive, await getImageInventory(app, archive));
  const backup = { ...archive.backup, items: upsertRecords(archive.backup.items, newItems) };

  async function copyImage({ sourcePath, targetPath }: ImageCopy): Promise<number> {
    const bytes = await archive.readImage(sourcePath);
    await app.services.images.writeBytes(targetPath, bytes);
    return bytes.length;
  }

  try {
    await transferFiles(copies, copyImage, options);
    await app.data.update((data) => mergeBackup(data, backup));
  } catch (error) {
    await removeImageFiles(
      app,
      copies.map((copy) => copy.targetPath),
    );
    throw error;
  }
}
