import type { Collections } from '../types/storedData';
import { removeItems, removeOutfits } from './deletion';
import { getImagePaths } from './garments';
import { removeRecords } from './records';

/** Whether a record exists but cannot be read. It may become readable, so references to it are valid. */
type IsQuarantined = (name: 'items' | 'outfits', id: string) => boolean;

export function getReferencedOutfitIds({ plannedOutfits, dailySuggestions }: Collections): string[] {
  return [
    ...[...plannedOutfits.values()].map((plan) => plan.outfitId),
    ...[...dailySuggestions.values()].flatMap(({ outfitId, shownOutfitIds }) => [
      outfitId,
      ...shownOutfitIds,
    ]),
  ];
}

/** Removes references to records that do not exist, and drafts that were already saved as items. */
export function repairReferences<Data extends Collections>(data: Data, isQuarantined: IsQuarantined): Data {
  let repaired = data;

  const savedDraftIds = [...data.drafts.keys()].filter((id) => data.items.has(id));
  if (savedDraftIds.length > 0) repaired = { ...repaired, drafts: removeRecords(data.drafts, savedDraftIds) };

  const missingItemIds = [...data.outfits.values()]
    .flatMap((outfit) => outfit.itemIds)
    .filter((id) => !data.items.has(id) && !isQuarantined('items', id));
  if (missingItemIds.length > 0) repaired = { ...repaired, ...removeItems(repaired, missingItemIds) };

  const missingOutfitIds = getReferencedOutfitIds(repaired).filter(
    (id) => !repaired.outfits.has(id) && !isQuarantined('outfits', id),
  );
  if (missingOutfitIds.length > 0) repaired = { ...repaired, ...removeOutfits(repaired, missingOutfitIds) };

  return repaired;
}

export function getReferencedImagePaths({
  items,
  drafts,
}: Pick<Collections, 'items' | 'drafts'>): Set<string> {
  return new Set([...items.values(), ...drafts.values()].flatMap(getImagePaths));
}
