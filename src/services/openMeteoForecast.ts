import * as v from 'valibot';

import { CONDITION_LABELS } from '../domain/weather';
import { numberSchema } from '../storage/schemas';
import type { Forecast, HourlyForecast, WeatherIcon } from '../types/weather';

const SECONDS_PER_HOUR = 3600;
const PRECIPITATION_ICONS: WeatherIcon[] = ['drizzle', 'rain', 'snow', 'thunderstorm'];

const readingSchema = v.nullish(numberSchema);
const seriesSchema = v.array(v.nullable(numberSchema));

const responseSchema = v.object({
  current: v.object({
    time: numberSchema,
    temperature_2m: readingSchema,
    apparent_temperature: readingSchema,
    weather_code: readingSchema,
    wind_speed_10m: readingSchema,
    is_day: readingSchema,
  }),
  hourly: v.object({
    time: v.array(numberSchema),
    temperature_2m: seriesSchema,
    apparent_temperature: seriesSchema,
    precipitation_probability: seriesSchema,
    weather_code: seriesSchema,
    wind_speed_10m: seriesSchema,
    is_day: seriesSchema,
  }),
});

type HourlySeries = v.InferOutput<typeof responseSchema>['hourly'];
type Reading = v.InferOutput<typeof readingSchema>;

/** Maps a WMO weather code. An unknown or missing code maps to `cloudy`. */
function toWeatherIcon(code: Reading, isDay: Reading): WeatherIcon {
  if (code === null || code === undefined) return 'cloudy';
  const period = isDay === 0 ? 'night' : 'day';
  if (code === 0 || code === 1) return `clear-${period}`;
  if (code === 2) return `partly-cloudy-${period}`;
  if (code === 45 || code === 48) return 'fog';
  if (code >= 51 && code <= 57) return 'drizzle';
  if ((code >= 61 && code <= 67) || (code >= 80 && code <= 82)) return 'rain';
  if ((code >= 71 && code <= 77) || code === 85 || code === 86) return 'snow';
  if (code >= 95 && code <= 99) return 'thunderstorm';
  return 'cloudy';
}

/** Skips hours without a temperature. */
function toHourlyForecasts(hourly: HourlySeries): HourlyForecast[] {
  return hourly.time.flatMap((unixSeconds, index) => {
    const tempC = hourly.temperature_2m[index];
    if (tempC === null || tempC === undefined) return [];
    const icon = toWeatherIcon(hourly.weather_code[index], hourly.is_day[index]);
    // The source's probability covers the preceding hour. Where a model has none, the weather code decides.
    const precipProb =
      hourly.precipitation_probability[index + 1] ?? (PRECIPITATION_ICONS.includes(icon) ? 100 : 0);
    return {
      time: new Date(unixSeconds * 1000).toISOString(),
      tempC,
      feelsLikeC: hourly.apparent_temperature[index] ?? null,
      precipProb,
      windKph: hourly.wind_speed_10m[index] ?? 0,
      icon,
    };
  });
}

/** Converts an Open-Meteo response. Throws when `body` has another format or no current temperature. */
export function parseOpenMeteoForecast(body: unknown): Forecast {
  const { current, hourly } = v.parse(responseSchema, body);
  const hours = toHourlyForecasts(hourly);
  const currentHour = hours.find((hour) => Date.parse(hour.time) / 1000 + SECONDS_PER_HOUR > current.time);
  const tempC = current.temperature_2m ?? currentHour?.tempC;
  if (tempC === undefined) throw new Error('temperature_2m is null in both current and hourly');

  const icon =
    typeof current.weather_code === 'number'
      ? toWeatherIcon(current.weather_code, current.is_day)
      : (currentHour?.icon ?? 'cloudy');
  return {
    tempC,
    feelsLikeC: current.apparent_temperature ?? currentHour?.feelsLikeC ?? tempC,
    conditions: CONDITION_LABELS[icon],
    icon,
    precipProb: currentHour?.precipProb ?? 0,
    windKph: current.wind_speed_10m ?? currentHour?.windKph ?? 0,
    hourly: hours,
  };
}
