import { UNDETECTED_VALUES } from '../../src/domain/detection';
import { getImagePaths } from '../../src/domain/garments';
import type { Item } from '../../src/types/item';
import { buildItem } from './records';
import type { TestApp } from './testApp';

export function buildPendingItem(id: string): Item {
  return buildItem(id, '', { ...UNDETECTED_VALUES, imageCutoutPath: null, aiStatus: 'pending' });
}

export function buildShirts(count: number, idPrefix = 'shirt'): Item[] {
  return Array.from({ length: count }, (_, index) => buildItem(`${idPrefix}-${index}`, 'shirt'));
}

/** Asserts that no record names a missing file and that no file is an orphan. */
export function expectFilesToMatchRecords({ data, services }: TestApp): void {
  const { items, drafts } = data.getState();
  const referencedFileNames = [...items.values(), ...drafts.values()].flatMap(getImagePaths);
  expect([...services.images.files.keys()].sort()).toEqual(referencedFileNames.sort());
}
