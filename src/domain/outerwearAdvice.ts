import type { TemperatureUnit } from '../types/settings';
import type { WeatherIcon } from '../types/weather';
import { formatClockTime, formatHour } from './dates';
import { capitalizeFirst } from './text';
import {
  formatTemperature,
  isColdExpected,
  isOuterwearNeeded,
  isPrecipitationExpected,
  OUTERWEAR_PRECIP_PROB,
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

const PRECIPITATION_NOUNS: Partial<Record<WeatherIcon, string>> = { snow: 'snow', thunderstorm: 'storms' };

function describePrecipitation(outlook: WeatherOutlook, uses24HourClock: boolean): string {
  const firstPrecipitationHour = outlook.hours.find((hour) => hour.precipProb >= OUTERWEAR_PRECIP_PROB);
  const noun = PRECIPITATION_NOUNS[(firstPrecipitationHour ?? outlook).icon] ?? 'rain';
  if (!firstPrecipitationHour || firstPrecipitationHour === outlook.hours[0]) return `${noun} likely now`;
  const { time } = firstPrecipitationHour;
  return `${noun} from ${uses24HourClock ? formatClockTime(time, true) : formatHour(time, false)}`;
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
  const causes = [
    isPrecipitationExpected(outlook) && describePrecipitation(outlook, uses24HourClock),
    isColdExpected(outlook) && describeCold(outlook, unit),
  ].filter(Boolean);
  return { title: getAdviceTitle(outlook, coatName), detail: `${capitalizeFirst(causes.join(', '))}.` };
}
