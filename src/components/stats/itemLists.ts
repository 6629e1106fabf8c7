import { formatShortDate } from '../../domain/dates';
import { formatPrice } from '../../domain/money';
import { UNWORN_DAY_COUNT, type ItemStatistics } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import type { DeviceLocale } from '../../types/locale';
import type { ItemListKind } from '../../types/navigation';

interface ItemList {
  title: string;
  emptyMessage: string;
  getCaption: (entry: ItemStatistics, locale: DeviceLocale) => string;
}

function getWearCaption({ wearCount }: ItemStatistics): string {
  return wearCount > 0 ? formatCount(wearCount, 'wear') : 'Never worn';
}

function getUnwornCaption({ isNew, lastWornDate }: ItemStatistics): string {
  if (isNew) return 'New';
  return lastWornDate ? formatShortDate(lastWornDate) : 'Never worn';
}

export const ITEM_LISTS: Record<ItemListKind, ItemList> = {
  unworn: {
    title: `Not worn in ${UNWORN_DAY_COUNT} days`,
    emptyMessage: 'Everything has had an outing lately. Nicely done.',
    getCaption: getUnwornCaption,
  },
  mostWorn: {
    title: 'Most worn',
    emptyMessage: 'Tap Wear today on an outfit and your staples will show up here.',
    getCaption: getWearCaption,
  },
  leastWorn: {
    title: 'Least worn',
    emptyMessage: 'Add clothes to see which ones you reach for least.',
    getCaption: getWearCaption,
  },
  costPerWear: {
    title: 'Cost per wear',
    emptyMessage: 'Add a price to an item to see what each wear costs.',
    getCaption: ({ costPerWear }, locale) => formatPrice(costPerWear ?? 0, locale),
  },
};
