import outfitRules from '../api/generated/outfitRules.json';
import type { TemperatureUnit } from '../types/settings';
import type { Forecast, HourlyForecast, WeatherIcon, WeatherSnapshot } from '../types/weather';
import { combineDateAndTime, HOUR_MS, toLocalDate } from './dates';

export const FORECAST_HOUR_COUNT = 7 * 24;
const OUTLOOK_HOUR_COUNT = 12;
const END_OF_DAY_TIME = '23:00';
export const OUTERWEAR_FEELS_LIKE_C = outfitRules.coldFeelsLikeC;
const OUTERWEAR_PRECIP_PROB = outfitRules.wetPrecipProb;

export const CONDITION_LABELS: Record<WeatherIcon, string> = {
  'clear-day': 'Sunny',
  'clear-night': 'Clear',
  'partly-cloudy-day': 'Partly cloudy',
  'partly-cloudy-night': 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  drizzle: 'Drizzle',
  rain: 'Rain',
  snow: 'Snow',
  thunderstorm: 'Thunderstorm',
};

type CurrentWeather = Omit<Forecast, 'hourly'>;

/** The weather at one instant and over the 12 hours after it. */
export interface WeatherOutlook extends Omit<CurrentWeather, 'precipProb' | 'windKph'> {
  /** Starts with the hour in progress. */
  hours: HourlyForecast[];
  minFeelsLikeC: number;
  maxPrecipProb: number;
  /** The mean temperature until 23:00, so that a low morning temperature does not set the target warmth. */
  meanTempC: number;
}

function getFeelsLikeC(hour: HourlyForecast): number {
  return hour.feelsLikeC ?? hour.tempC;
}

/** The snapshot's own readings describe the hour after `fetchedAt`; later instants use the hourly forecast. */
function getCurrentWeather(
  snapshot: WeatherSnapshot,
  firstHour: HourlyForecast | undefined,
  time: Date,
): CurrentWeather | null {
  if (Math.abs(time.getTime() - Date.parse(snapshot.fetchedAt)) < HOUR_MS) {
    // `snapshot.precipProb` belongs to the clock hour of the fetch, which may have ended.
    const hasHourEnded = firstHour && Date.parse(firstHour.time) > Date.parse(snapshot.fetchedAt);
    return hasHourEnded ? { ...snapshot, precipProb: firstHour.precipProb } : snapshot;
  }
  if (!firstHour) return null;
  return { ...firstHour, feelsLikeC: getFeelsLikeC(firstHour), conditions: CONDITION_LABELS[firstHour.icon] };
}

function getMeanTempC(hours: HourlyForecast[], time: Date, currentTempC: number): number {
  const endOfDay = combineDateAndTime(toLocalDate(time), END_OF_DAY_TIME).getTime();
  const daytimeHours = hours.filter((hour) => Date.parse(hour.time) < endOfDay);
  if (daytimeHours.length === 0) return currentTempC;
  return daytimeHours.reduce((sum, hour) => sum + hour.tempC, 0) / daytimeHours.length;
}

/** Returns null when there is no snapshot or its forecast does not cover `time`. */
export function getWeatherOutlook(snapshot: WeatherSnapshot | null, time: Date): WeatherOutlook | null {
  if (!snapshot) return null;
  const hours = snapshot.hourly.filter((hour) => {
    const offsetMs = Date.parse(hour.time) - time.getTime();
    return offsetMs > -HOUR_MS && offsetMs <= (OUTLOOK_HOUR_COUNT - 1) * HOUR_MS;
  });
  const current = getCurrentWeather(snapshot, hours[0], time);
  if (!current) return null;
  return {
    tempC: current.tempC,
    feelsLikeC: current.feelsLikeC,
    conditions: current.conditions,
    icon: current.icon,
    hours,
    minFeelsLikeC: Math.min(current.feelsLikeC, ...hours.map(getFeelsLikeC)),
    maxPrecipProb: Math.max(current.precipProb, ...hours.map((hour) => hour.precipProb)),
    meanTempC: getMeanTempC(hours, time, current.tempC),
  };
}

export function isColdExpected(outlook: WeatherOutlook): boolean {
  return outlook.minFeelsLikeC < OUTERWEAR_FEELS_LIKE_C;
}

export function isPrecipitationExpected(outlook: WeatherOutlook): boolean {
  return outlook.maxPrecipProb >= OUTERWEAR_PRECIP_PROB;
}

export interface Precipitation {
  kind: Extract<WeatherIcon, 'rain' | 'snow' | 'thunderstorm'>;
  /** ISO 8601. Null when it is likely in the current hour. */
  startTime: string | null;
}

/** The first hour in which precipitation is likely decides its kind. Returns null when there is none. */
export function getExpectedPrecipitation(outlook: WeatherOutlook): Precipitation | null {
  if (!isPrecipitationExpected(outlook)) return null;
  const firstHour = outlook.hours.find((hour) => hour.precipProb >= OUTERWEAR_PRECIP_PROB);
  const { icon } = firstHour ?? outlook;
  return {
    kind: icon === 'snow' || icon === 'thunderstorm' ? icon : 'rain',
    startTime: firstHour && firstHour !== outlook.hours[0] ? firstHour.time : null,
  };
}

/** The single predicate behind the banner, the notification, outfit validity and the server request. */
export function isOuterwearNeeded(outlook: WeatherOutlook | null): boolean {
  return outlook !== null && (isColdExpected(outlook) || isPrecipitationExpected(outlook));
}

/** "8°" */
export function formatTemperature(tempC: number, unit: TemperatureUnit): string {
  return `${Math.round(unit === 'F' ? (tempC * 9) / 5 + 32 : tempC)}°`;
}
