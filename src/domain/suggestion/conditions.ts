import outfitRules from '../../api/generated/outfitRules.json';
import type { LocalDate } from '../../types/calendar';
import type { Season } from '../../types/item';
import type { StoredData } from '../../types/storedData';
import { combineDateAndTime, toLocalDate } from '../dates';
import { getWeatherOutlook, type WeatherOutlook } from '../weather';

const TROPIC_LATITUDE = 23.5;
const SEASONS_FROM_DECEMBER: readonly Season[] = ['winter', 'spring', 'summer', 'autumn'];
const SEASONAL_WARMTH: Record<Season, number> = { winter: 4, spring: 3, summer: 2, autumn: 3 };
const TROPICAL_WARMTH = 1;
const DEFAULT_MORNING_TIME = '08:00';
const NOON = '12:00';

/** What an outfit must suit. */
export interface DayConditions {
  date: LocalDate;
  /** Null when no forecast covers the day; the season alone then decides. */
  outlook: WeatherOutlook | null;
  /** Null in the tropics, which have no season filter. */
  season: Season | null;
  /** 1 to 5, including the user's `warmthOffset`. */
  targetWarmth: number;
}

/** An unknown `latitude` counts as northern. */
export function getSeason(time: Date, latitude: number | undefined): Season | null {
  if (latitude !== undefined && Math.abs(latitude) <= TROPIC_LATITUDE) return null;
  const monthShift = latitude !== undefined && latitude < 0 ? 7 : 1;
  return SEASONS_FROM_DECEMBER[Math.floor(((time.getMonth() + monthShift) % 12) / 3)] ?? null;
}

export function getTargetWarmth(tempC: number): number {
  return 1 + outfitRules.warmthThresholdsC.filter((threshold) => tempC < threshold).length;
}

export function getDayConditions(
  { weatherSnapshot, settings }: Pick<StoredData, 'weatherSnapshot' | 'settings'>,
  time: Date,
): DayConditions {
  const outlook = getWeatherOutlook(weatherSnapshot, time);
  const season = getSeason(time, (settings.manualCity ?? weatherSnapshot)?.lat);
  const seasonalWarmth = season ? SEASONAL_WARMTH[season] : TROPICAL_WARMTH;
  const warmth = (outlook ? getTargetWarmth(outlook.meanTempC) : seasonalWarmth) + settings.warmthOffset;
  return { date: toLocalDate(time), outlook, season, targetWarmth: Math.min(5, Math.max(1, warmth)) };
}

/** The instant that an outfit chosen in advance is for. It matches the notification when that is before noon. */
export function getMorningTime(date: LocalDate, notifyTime: string): Date {
  return combineDateAndTime(date, notifyTime < NOON ? notifyTime : DEFAULT_MORNING_TIME);
}
