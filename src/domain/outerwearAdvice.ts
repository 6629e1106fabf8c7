import type { TemperatureUnit } from '../types/settings';
import { formatClockTime, formatHour } from './dates';
import { capitalizeFirst } from './text';
import {
  formatTemperature,
  getExpectedPrecipitation,
  isColdExpected,
  isOuterwearNeeded,
  type Precipitation,
  type WeatherOutlook,
} from './weather';

interface OuterwearAdvice {
  /** "Take a coat." */
  title: string;
  /** "Rain from 11:00, feels like 4° later." */
  detail: string;
}

interface AdviceOptions {
  unit: TemperatureUnit;
  uses24HourClock: boolean;
  /** Names a coat that is not part of the outfit, such as "beige coat". */
  coatName?: string;
}

const PRECIPITATION_NOUNS = { rain: 'rain', snow: 'snow', thunderstorm: 'storms' };

function describePrecipitation({ kind, startTime }: Precipitation, uses24HourClock: boolean): string {
  const noun = PRECIPITATION_NOUNS[kind];
  if (startTime === null) return `${noun} likely now`;
  return `${noun} from ${uses24HourClock ? formatClockTime(startTime, true) : formatHour(startTime, false)}`;
}

function describeCold(outlook: WeatherOutlook, unit: TemperatureUnit): string {
  const minimum = formatTemperature(outlook.minFeelsLikeC, unit);
  const isCurrent = minimum === formatTemperature(outlook.feelsLikeC, unit);
  return `feels like ${minimum}${isCurrent ? '' : ' later'}`;
}

function getAdviceTitle(outlook: WeatherOutlook, coatName: string | undefined): string {
  const coat = coatName ? `your ${coatName}` : 'a coat';
  if (isColdExpected(outlook)) return `Take ${coat}.`;
  return coatName ? `Take an umbrella and ${coat}.` : 'Take an umbrella.';
}

/** The text of the banner and the notification. Returns null when the outerwear alert does not fire. */
export function getOuterwearAdvice(
  outlook: WeatherOutlook | null,
  { unit, uses24HourClock, coatName }: AdviceOptions,
): OuterwearAdvice | null {
  if (!outlook || !isOuterwearNeeded(outlook)) return null;
  const precipitation = getExpectedPrecipitation(outlook);
  const causes = [
    precipitation && describePrecipitation(precipitation, uses24HourClock),
    isColdExpected(outlook) && describeCold(outlook, unit),
  ].filter(Boolean);
  return { title: getAdviceTitle(outlook, coatName), detail: `${capitalizeFirst(causes.join(', '))}.` };
}
