import dayjs from 'dayjs';

import type { LocalDate } from '../types/calendar';
import type { ClockFormat } from '../types/locale';
import type { WidgetEntry, WidgetPayload } from '../types/widget';
import { describeOutfitItems, listDailyOutfitItems, type SummaryData } from './dailyOutfitSummary';
import { formatClockTime, HOUR_MS, toLocalDate } from './dates';
import { findClosetGap } from './suggestion/eligibility';
import { formatCount } from './text';
import { formatTemperature, getWeatherOutlook, type WeatherOutlook } from './weather';

/** Always reaches the end of tomorrow, the last date that has an outfit. */
const TIMELINE_HOUR_COUNT = 49;
const STALE_AGE_MS = 3 * HOUR_MS;
const MAX_THUMBNAIL_COUNT = 4;

type OutfitFields = Pick<WidgetEntry, 'outfitThumbPaths' | 'outfitLabel'>;

function getMissingOutfitLabel(data: SummaryData): string {
  if (data.items.size === 0) return 'Add your clothes to get a daily outfit';
  const gap = findClosetGap([...data.items.values()], 'everyday');
  if (!gap) return 'Open Togs to see today’s outfit';
  return gap.laundryItems.length > 0
    ? 'Mark your laundry clean to get a daily outfit'
    : 'Add a few more clothes to get a daily outfit';
}

function getOutfitFields(data: SummaryData, date: LocalDate): OutfitFields {
  const items = listDailyOutfitItems(data, date);
  return {
    outfitThumbPaths: items.slice(0, MAX_THUMBNAIL_COUNT).map((item) => item.imageThumbnailPath),
    outfitLabel: items.length > 0 ? describeOutfitItems(items) : getMissingOutfitLabel(data),
  };
}

/** "Updated 07:30", with the date in place of the time once the forecast is more than a day old. */
function getStaleLabel(fetchedAt: string, time: Date, { uses24HourClock }: ClockFormat): string | null {
  const ageMs = time.getTime() - Date.parse(fetchedAt);
  if (ageMs < STALE_AGE_MS) return null;
  if (ageMs >= 24 * HOUR_MS) return `Updated ${dayjs(fetchedAt).format('D MMM')}`;
  return `Updated ${formatClockTime(fetchedAt, uses24HourClock)}`;
}

export function buildWidgetPayload(data: SummaryData, now: Date, clockFormat: ClockFormat): WidgetPayload {
  const { weatherSnapshot, settings } = data;
  const outfitsByDate = new Map<LocalDate, OutfitFields>();

  function buildEntry(time: Date, outlook: WeatherOutlook | null): WidgetEntry {
    const date = toLocalDate(time);
    const outfitFields = outfitsByDate.get(date) ?? getOutfitFields(data, date);
    outfitsByDate.set(date, outfitFields);
    return {
      startsAt: time.getTime(),
      date,
      tempC: outlook?.tempC ?? null,
      temperatureLabel: outlook ? formatTemperature(outlook.tempC, settings.unit) : '–°',
      conditions: outlook?.conditions ?? 'No forecast',
      icon: outlook?.icon ?? null,
      staleLabel: weatherSnapshot && getStaleLabel(weatherSnapshot.fetchedAt, time, clockFormat),
      ...outfitFields,
    };
  }

  // Local hours, so that an entry starts at midnight also in a zone with a half-hour offset.
  const hourStartMs = dayjs(now).startOf('hour').valueOf();
  const upcomingEntries = Array.from({ length: TIMELINE_HOUR_COUNT }, (_, index) => {
    const time = new Date(hourStartMs + (index + 1) * HOUR_MS);
    // The last entry stays until the next publish, so it must not claim a temperature.
    const isLast = index === TIMELINE_HOUR_COUNT - 1;
    return buildEntry(time, isLast ? null : getWeatherOutlook(weatherSnapshot, time));
  });

  return {
    ...buildEntry(now, getWeatherOutlook(weatherSnapshot, now)),
    itemCount: data.items.size,
    itemCountLabel: formatCount(data.items.size, 'item'),
    updatedAt: now.toISOString(),
    upcomingEntries,
  };
}

export function listThumbnailPaths(payload: WidgetPayload): string[] {
  return [...new Set([payload, ...payload.upcomingEntries].flatMap((entry) => entry.outfitThumbPaths))];
}
