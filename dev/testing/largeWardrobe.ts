import { addDays } from '../../src/domain/dates';
import { buildItem, buildOutfit, buildSnapshot, TEST_TODAY } from './records';
import type { TestAppOptions } from './testApp';

interface WardrobeSize {
  itemCount: number;
  outfitCount: number;
  wearDayCount: number;
}

const ITEM_TYPES = ['shirt', 'jeans', 'sneakers', 'coat', 'scarf'];

/** As long as the UUIDs that the phone generates. */
function formatId(prefix: string, index: number): string {
  return `${prefix}-${index}`.padEnd(36, '_');
}

/** Builds records of realistic length, with the optional fields filled in. */
export function buildLargeWardrobe({ itemCount, outfitCount, wearDayCount }: WardrobeSize): TestAppOptions {
  const getItemIds = (index: number): string[] =>
    ITEM_TYPES.map((_, slotIndex) => formatId('item', (index * ITEM_TYPES.length + slotIndex) % itemCount));
  return {
    items: Array.from({ length: itemCount }, (_, index) =>
      buildItem(formatId('item', index), ITEM_TYPES[index % ITEM_TYPES.length] ?? '', {
        alternativeTypes: ['blouse', 'polo'],
        colors: ['#1F3A5F', '#F2F0E8'],
        price: 49.99,
        brand: 'A brand name',
        notes: 'Wash cold and dry flat. Runs one size small, and goes well with the brown boots.',
        tags: ['office', 'linen', 'holiday'],
      }),
    ),
    outfits: Array.from({ length: outfitCount }, (_, index) =>
      buildOutfit(formatId('outfit', index), getItemIds(index), {
        placements: getItemIds(index).map((itemId) => ({
          itemId,
          centerX: 1 / 3,
          centerY: 2 / 3,
          size: 1 / 7,
          rotation: 10 / 3,
        })),
      }),
    ),
    wearRecords: Array.from({ length: wearDayCount }, (_, index) => ({
      date: addDays(TEST_TODAY, -index),
      outfits: [{ outfitId: formatId('outfit', index % outfitCount), itemIds: getItemIds(index) }],
    })),
    weatherSnapshot: buildSnapshot(),
  };
}
