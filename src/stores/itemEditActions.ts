import { clearDetection } from '../domain/detection';
import { findItemOrDraft, updateItemAndReasons } from '../domain/drafts';
import { applyItemEdits, type ItemEdit } from '../domain/itemEdits';
import type { PickedPhoto } from '../services/photoService';
import type { Item, ItemImages } from '../types/item';
import type { AppContext } from './appContext';
import {
  removeTemporaryFile,
  runImageTransaction,
  writePhoto,
  writeRotatedImages,
  writeThumbnail,
  type ImageTransaction,
} from './imageActions';

/** Image changes that the form previews. No file is written until they are saved. */
export interface PhotoEdits {
  replacement?: PickedPhoto;
  /** Clockwise, in degrees. */
  rotation?: number;
  prefersOriginalImage?: boolean;
}

interface ItemChanges {
  fieldEdits: readonly ItemEdit[];
  photoEdits: PhotoEdits;
}

/** Resolves to null when `edits` leave the images as they are. */
async function writeEditedImages(
  transaction: ImageTransaction,
  item: Item,
  { replacement, rotation, prefersOriginalImage = item.prefersOriginalImage }: PhotoEdits,
): Promise<ItemImages | null> {
  if (replacement) return writeThumbnail(transaction, await writePhoto(transaction, replacement, rotation));
  const sources = { ...item, prefersOriginalImage };
  if (rotation) return writeThumbnail(transaction, await writeRotatedImages(transaction, sources, rotation));
  return prefersOriginalImage === item.prefersOriginalImage ? null : writeThumbnail(transaction, sources);
}

/** A closet item keeps its tags and only gets a new cut-out. A draft's new photo may show another garment. */
function queueNewPhoto(item: Item, isDraft: boolean): Item {
  return { ...(isDraft ? clearDetection(item) : item), aiStatus: 'pending' };
}

/** Saves the form's changes to an item or draft. Does nothing when the record was deleted. */
export async function saveItemChanges(app: AppContext, itemId: string, changes: ItemChanges): Promise<void> {
  const { fieldEdits, photoEdits } = changes;
  const item = findItemOrDraft(app.data.getState(), itemId);
  if (!item) return;

  let areImagesStale = false;
  await runImageTransaction(app, itemId, async (transaction) => {
    const images = await writeEditedImages(transaction, item, photoEdits);
    await app.data.update((data) =>
      updateItemAndReasons(data, itemId, (current) => {
        areImagesStale = images !== null && current.imageThumbnailPath !== item.imageThumbnailPath;
        if (areImagesStale) return current;
        const edited = { ...applyItemEdits(current, fieldEdits), ...images };
        return photoEdits.replacement ? queueNewPhoto(edited, data.drafts.has(itemId)) : edited;
      }),
    );
  });
  // A cut-out arrived while the files were being written, and it needs the same edits.
  if (areImagesStale) return saveItemChanges(app, itemId, changes);
  if (photoEdits.replacement) await removeTemporaryFile(app, photoEdits.replacement.uri);
}
