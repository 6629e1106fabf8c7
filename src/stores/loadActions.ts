import { getReferencedImagePaths, repairReferences } from '../domain/maintenance';
import type { LoadResult } from '../storage/repository';
import { getRecordName, getStorageKey } from '../storage/rows';
import type { AppContext } from './appContext';
import { removeImageFiles } from './itemActions';

const runningLoads = new WeakMap<AppContext, Promise<void>>();

/** An unreadable record may be the only reference to an image. */
function canIdentifyOrphans({ unreadableKeys, quarantinedKeys }: LoadResult): boolean {
  const quarantinedNames = [...quarantinedKeys].map(getRecordName);
  return (
    unreadableKeys.length === 0 && !quarantinedNames.some((name) => name === 'items' || name === 'drafts')
  );
}

async function removeOrphanImages(app: AppContext): Promise<void> {
  const fileNames = await app.services.images.listFileNames();
  const referencedPaths = getReferencedImagePaths(app.data.getState());
  await removeImageFiles(
    app,
    fileNames.filter((fileName) => !referencedPaths.has(fileName)),
  );
}

async function runMaintenance(app: AppContext, result: LoadResult): Promise<void> {
  // Orphan images are removed first, because that frees space for the writes below on a full disk.
  if (canIdentifyOrphans(result)) await removeOrphanImages(app);
  await app.data.update((data) =>
    repairReferences(data, (name, id) => result.quarantinedKeys.has(getStorageKey(name, id))),
  );
}

async function runLoad(app: AppContext): Promise<void> {
  app.session.setState({ loadStatus: 'loading' });
  try {
    const result = await app.data.load();
    // It ends before `ready`, so no photo is being added yet. After a failure, the next start repeats it.
    await runMaintenance(app, result).catch(() => undefined);
    app.session.setState({ loadStatus: 'ready', quarantinedRecordCount: result.unreportedRecordCount });
  } catch {
    app.session.setState({ loadStatus: 'failed' });
  }
}

/**
 * Loads the stored data and reports the outcome in `session.loadStatus`. Never rejects.
 * The screens and the background task can both call it: they share one load, and after a success it does nothing.
 */
export async function loadData(app: AppContext): Promise<void> {
  if (app.session.getState().loadStatus === 'ready') return;
  const load = runningLoads.get(app) ?? runLoad(app).finally(() => runningLoads.delete(app));
  runningLoads.set(app, load);
  await load;
}

/** Never rejects: after a failed write, the next start shows the notice again. */
export async function acknowledgeQuarantine(app: AppContext): Promise<void> {
  app.session.setState({ quarantinedRecordCount: 0 });
  await app.data.clearQuarantineNotices().catch(() => undefined);
}
