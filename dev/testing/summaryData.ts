import { upsertRecords } from '../../src/domain/records';
import { createEmptyData } from '../../src/storage/emptyData';
import type { LocalDate } from '../../src/types/calendar';
import type { Item } from '../../src/types/item';
import type { Settings } from '../../src/types/settings';
import type { StoredData } from '../../src/types/storedData';
import type { WeatherSnapshot } from '../../src/types/weather';
import { showOutfit } from '../../src/domain/suggestion/dailyRecords';
import { buildItem, buildOutfit } from './records';

/** Each item's id is its type, and all are black. */
export const SUMMARY_CLOSET = ['sweater', 'shirt', 'jeans', 'boots', 'coat', 'hat'].map((type) =>
  buildItem(type, type),
);

interface SummaryDataOptions {
  items?: Item[];
  /** The item ids of each date's daily outfit. */
  dailyItemIds?: Record<LocalDate, string[]>;
  settings?: Partial<Settings>;
  weatherSnapshot?: WeatherSnapshot;
}

/** Builds the stored data from which the widget payload and the notification schedule derive. */
export function buildSummaryData(options: SummaryDataOptions = {}): StoredData {
  const { items = SUMMARY_CLOSET, dailyItemIds = {}, settings, weatherSnapshot = null } = options;
  const emptyData = createEmptyData('C');
  const data = {
    ...emptyData,
    items: upsertRecords(emptyData.items, items),
    settings: { ...emptyData.settings, ...settings },
    weatherSnapshot,
  };
  return Object.entries(dailyItemIds).reduce<StoredData>(
    (current, [date, itemIds]) => ({ ...current, ...showOutfit(current, date, buildOutfit(date, itemIds)) }),
    data,
  );
}
