import { createDraft, moveDraftsToCloset } from '../domain/drafts';
import { getImagePaths } from '../domain/garments';
import { countRemainingItems } from '../domain/limits';
import { getRecords, removeRecords, upsertRecords } from '../domain/records';
import type { PickedPhoto } from '../services/photoService';
import { resumeAnalysis } from './analysisQueue';
import type { AppContext } from './appContext';
import { hasPremium } from './entitlementActions';
import { removeTemporaryFile, runImageTransaction, writePhoto, writeThumbnail } from './imageActions';
import { removeImageFiles } from './itemActions';

export interface SaveDraftsResult {
  savedCount: number;
  /** Drafts that did not fit the free limit. They stay drafts. */
  overLimitCount: number;
}

export function countRemainingItemSlots(app: AppContext): number {
  return countRemainingItems(app.data.getState().items.size, hasPremium(app));
}

/** Stores `photo` as a pending draft, which the analysis queue picks up. Resolves to the draft's id. */
export async function addDraft(app: AppContext, photo: PickedPhoto): Promise<string> {
  const id = app.services.createId();
  try {
    await runImageTransaction(app, id, async (transaction) => {
      const images = await writeThumbnail(transaction, await writePhoto(transaction, photo));
      const draft = createDraft(id, images, app.services.getNow());
      await app.data.update(({ drafts }) => ({ drafts: upsertRecords(drafts, [draft]) }));
    });
  } finally {
    // The picker's copy can hold the location where the photo was taken.
    await removeTemporaryFile(app, photo.uri);
  }
  return id;
}

/** Adds the photos one at a time, which bounds memory. Never rejects: `app.analysis` counts the failures. */
export async function addDrafts(app: AppContext, photos: readonly PickedPhoto[]): Promise<void> {
  const { setState } = app.analysis;
  resumeAnalysis(app);
  setState((state) => ({ importingPhotoCount: state.importingPhotoCount + photos.length }));
  for (const photo of photos) {
    try {
      await addDraft(app, photo);
    } catch {
      setState((state) => ({ failedImportCount: state.failedImportCount + 1 }));
    }
    setState((state) => ({ importingPhotoCount: state.importingPhotoCount - 1 }));
  }
}

export function clearFailedImports(app: AppContext): void {
  app.analysis.setState({ failedImportCount: 0 });
}

/** Moves the drafts that fit to the closet. The limit is read inside the update, so two calls cannot pass it. */
export async function saveDrafts(app: AppContext, draftIds: readonly string[]): Promise<SaveDraftsResult> {
  let result = { savedCount: 0, overLimitCount: 0 };
  await app.data.update((data) => {
    const changes = moveDraftsToCloset(data, draftIds, countRemainingItemSlots(app), app.services.getNow());
    result = {
      savedCount: data.drafts.size - changes.drafts.size,
      overLimitCount: getRecords(changes.drafts, draftIds).length,
    };
    return changes;
  });
  return result;
}

export async function discardDrafts(app: AppContext, draftIds: readonly string[]): Promise<void> {
  let fileNames: string[] = [];
  await app.data.update(({ drafts }) => {
    fileNames = getRecords(drafts, draftIds).flatMap(getImagePaths);
    return { drafts: removeRecords(drafts, draftIds) };
  });
  await removeImageFiles(app, fileNames);
}

/** Adds the photos of a picker that was open when Android destroyed the activity. Never rejects. */
export async function recoverDrafts(app: AppContext): Promise<void> {
  await addDrafts(app, await app.services.photos.recoverPendingPhotos().catch(() => []));
}
