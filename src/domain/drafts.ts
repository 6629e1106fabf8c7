import type { Item, ItemImages } from '../types/item';
import type { Collections } from '../types/storedData';
import { UNDETECTED_VALUES } from './detection';
import { getRecords, removeRecords, upsertRecords } from './records';
import { clearOutdatedReasons } from './suggestion/reasons';

type ItemCollections = Pick<Collections, 'items' | 'drafts'>;

export function createDraft(id: string, images: ItemImages, now: Date): Item {
  return {
    id,
    ...images,
    ...UNDETECTED_VALUES,
    alternativeTypes: [],
    sportsOverride: null,
    price: null,
    brand: '',
    notes: '',
    tags: [],
    favorite: false,
    isInLaundry: false,
    isArchived: false,
    isExcludedFromSuggestions: false,
    createdAt: now.toISOString(),
    aiStatus: 'pending',
    editedFields: [],
  };
}

export function findItemOrDraft({ items, drafts }: ItemCollections, id: string): Item | undefined {
  return items.get(id) ?? drafts.get(id);
}

/** Applies `getUpdated` in whichever collection holds `id`. Changes nothing when the record was deleted. */
export function updateItemOrDraft(
  data: ItemCollections,
  id: string,
  getUpdated: (item: Item) => Item,
): Partial<ItemCollections> {
  const name = data.items.has(id) ? 'items' : 'drafts';
  const item = data[name].get(id);
  return item ? { [name]: upsertRecords(data[name], [getUpdated(item)]) } : {};
}

/** Like `updateItemOrDraft`, and also clears the outfit reasons that the change makes outdated. */
export function updateItemAndReasons(
  data: ItemCollections & Pick<Collections, 'outfits'>,
  id: string,
  getUpdated: (item: Item) => Item,
): Partial<Collections> {
  const updated = updateItemOrDraft(data, id, getUpdated);
  return { ...updated, outfits: clearOutdatedReasons(data.outfits, data.items, updated.items ?? data.items) };
}

/** Moves at most `maxCount` of the drafts to the closet. Those in which no garment was found go last. */
export function moveDraftsToCloset(
  { items, drafts }: ItemCollections,
  draftIds: readonly string[],
  maxCount: number,
  now: Date,
): ItemCollections {
  const movedItems = getRecords(drafts, draftIds)
    .sort((first, second) => Number(needsManualTags(first)) - Number(needsManualTags(second)))
    .slice(0, maxCount)
    .map((draft) => ({ ...draft, createdAt: now.toISOString() }));
  return {
    items: upsertRecords(items, movedItems),
    drafts: removeRecords(
      drafts,
      movedItems.map((item) => item.id),
    ),
  };
}

/** True when the item has no category and no detection is going to supply one. */
function needsManualTags(item: Pick<Item, 'category' | 'aiStatus'>): boolean {
  return item.category === null && item.aiStatus !== 'pending';
}
