import { Asset } from 'expo-asset';

import { addDays, combineDateAndTime } from '../../src/domain/dates';
import { getImagePaths } from '../../src/domain/garments';
import { upsertRecords } from '../../src/domain/records';
import type { AppContext } from '../../src/stores/appContext';
import { getToday } from '../../src/stores/clockActions';
import type { LocalDate, WearRecord } from '../../src/types/calendar';
import type { Item } from '../../src/types/item';
import type { Occasion, Outfit } from '../../src/types/outfit';
import { buildItem, buildOutfit } from '../testing/records';
import { DEMO_IMAGES } from './demoImages';
import garments from './garments.json';

const CLOSET_AGE_DAYS = 120;
const WEAR_HISTORY_DAYS = 50;

const ITEM_OVERRIDES: Record<string, Partial<Item>> = {
  'olive-sweater': { favorite: true, tags: ['cosy'], notes: 'Hand wash, dry flat.' },
  'cream-sweater': { tags: ['cosy'] },
  'striped-shirt': { tags: ['office'] },
  'white-shirt': { formality: 5, tags: ['office'] },
  'navy-blazer': { tags: ['office'] },
  'beige-coat': { favorite: true },
  'brown-boots': { favorite: true },
  'blue-dress': { favorite: true, tags: ['holiday'] },
  'tan-sandals': { tags: ['holiday'] },
};

const OUTFITS: [name: string, occasion: Occasion, itemIds: string[]][] = [
  [
    'Rainy Tuesday',
    'everyday',
    ['olive-sweater', 'dark-jeans', 'brown-boots', 'beige-coat', 'burgundy-beanie'],
  ],
  ['Friday at the office', 'work', ['striped-shirt', 'beige-trousers', 'black-dress-shoes', 'navy-blazer']],
  ['Summer wedding', 'party', ['blue-dress', 'tan-sandals', 'tan-bag']],
  ['Dinner out', 'date', ['rust-blouse', 'navy-skirt', 'brown-boots', 'beige-coat']],
  ['Market morning', 'everyday', ['breton-top', 'dark-jeans', 'white-sneakers', 'denim-jacket']],
  ['Slow Sunday', 'everyday', ['cream-sweater', 'black-trousers', 'white-sneakers']],
];

/** Indexes into `OUTFITS`, repeated over the history. An index outside it leaves that day empty. */
const WEAR_PATTERN = [5, 4, 1, 0, -1, 3, 1, 4, 0, -1, 0];

function buildTimestamp(today: LocalDate, ageInDays: number): string {
  return combineDateAndTime(addDays(today, -ageInDays), '12:00').toISOString();
}

function buildWearRecords(today: LocalDate, outfits: Outfit[]): WearRecord[] {
  return Array.from({ length: WEAR_HISTORY_DAYS }).flatMap((_, index) => {
    const outfit = outfits[WEAR_PATTERN[index % WEAR_PATTERN.length] ?? -1];
    return outfit
      ? [{ date: addDays(today, -index - 1), outfits: [{ outfitId: outfit.id, itemIds: outfit.itemIds }] }]
      : [];
  });
}

async function storeDemoImages({ services }: AppContext, item: Item): Promise<void> {
  const asset = await Asset.fromModule(DEMO_IMAGES[item.id] ?? item.id).downloadAsync();
  for (const fileName of getImagePaths(item)) {
    await services.images.remove(fileName);
    await services.images.copyFrom(asset.localUri ?? asset.uri, fileName);
  }
}

/** Adds 24 drawn garments, six outfits and a wear history. Loading it twice makes no duplicates. */
export async function loadDemoCloset(app: AppContext): Promise<void> {
  const today = getToday(app);
  // The stride mixes the categories in the newest-first grid.
  const items = garments.map(({ id, type, colors, price, aspectRatio }, index) =>
    buildItem(id, type, {
      colors,
      price,
      imageOriginalPath: `${id}-original.png`,
      imageAspectRatio: aspectRatio,
      createdAt: buildTimestamp(today, CLOSET_AGE_DAYS + ((index * 7) % garments.length)),
      ...ITEM_OVERRIDES[id],
    }),
  );
  const outfits = OUTFITS.map(([name, occasion, itemIds], index) =>
    buildOutfit(`demo-outfit-${index}`, itemIds, {
      name,
      occasion,
      createdAt: buildTimestamp(today, WEAR_HISTORY_DAYS + index),
    }),
  );

  await Promise.all(items.map((item) => storeDemoImages(app, item)));
  await app.data.update((data) => ({
    items: upsertRecords(data.items, items),
    outfits: upsertRecords(data.outfits, outfits),
    wearRecords: upsertRecords(data.wearRecords, buildWearRecords(today, outfits)),
  }));
}
