export const WEATHER_ICONS = [
  'clear-day',
  'clear-night',
  'partly-cloudy-day',
  'partly-cloudy-night',
  'cloudy',
  'fog',
  'drizzle',
  'rain',
  'snow',
  'thunderstorm',
] as const;
export type WeatherIcon = (typeof WEATHER_ICONS)[number];

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface HourlyForecast {
  /** ISO 8601 timestamp of the start of the hour. */
  time: string;
  tempC: number;
  feelsLikeC: number | null;
  /** 0 to 100, for the hour that starts at `time`. */
  precipProb: number;
  windKph: number;
  icon: WeatherIcon;
}

export interface Forecast {
  tempC: number;
  feelsLikeC: number;
  conditions: string;
  icon: WeatherIcon;
  precipProb: number;
  windKph: number;
  /** Up to seven days, in ascending order of `time`. */
  hourly: HourlyForecast[];
}

export interface WeatherSnapshot extends Forecast, Coordinates {
  id: string;
  /** ISO 8601 timestamp. */
  fetchedAt: string;
  cityName: string;
}
