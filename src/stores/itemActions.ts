import { removeItems } from '../domain/deletion';
import { getImagePaths } from '../domain/garments';
import { getRecords, upsertRecords } from '../domain/records';
import type { Item } from '../types/item';
import type { AppContext } from './appContext';

export function updateItems(
  app: AppContext,
  itemIds: readonly string[],
  changes: Partial<Omit<Item, 'id'>>,
): Promise<void> {
  return app.data.update(({ items }) => ({
    items: upsertRecords(
      items,
      getRecords(items, itemIds).map((item) => ({ ...item, ...changes })),
    ),
  }));
}

export function markLaundryClean(app: AppContext): Promise<void> {
  const laundryItems = [...app.data.getState().items.values()].filter((item) => item.isInLaundry);
  return updateItems(
    app,
    laundryItems.map((item) => item.id),
    { isInLaundry: false },
  );
}

/** Never rejects: a file that cannot be removed now is removed as an orphan at the next start. */
export async function removeImageFiles(app: AppContext, fileNames: readonly string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => app.services.images.remove(fileName)));
}

export async function deleteItems(app: AppContext, itemIds: readonly string[]): Promise<void> {
  const fileNames = getRecords(app.data.getState().items, itemIds).flatMap(getImagePaths);
  await app.data.update((data) => removeItems(data, itemIds));
  await removeImageFiles(app, fileNames);
}
