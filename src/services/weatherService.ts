import { createHttpClient } from '../api/httpClient';
import { FORECAST_HOUR_COUNT } from '../domain/weather';
import type { Coordinates, Forecast } from '../types/weather';
import { parseOpenMeteoForecast } from './openMeteoForecast';

const REQUEST_TIMEOUT_MS = 8000;
const CURRENT_VARIABLES = 'temperature_2m,apparent_temperature,weather_code,wind_speed_10m,is_day';

export interface WeatherService {
  /** Rejects when the source is unreachable or its response is unusable. */
  getForecast(coordinates: Coordinates): Promise<Forecast>;
}

/** A client for any server that implements the Open-Meteo forecast format. */
export function createHttpWeatherService(baseUrl: string): WeatherService {
  const client = createHttpClient(baseUrl, REQUEST_TIMEOUT_MS);
  return {
    async getForecast({ lat, lon }) {
      const response = await client.get<unknown>('/v1/forecast', {
        params: {
          latitude: lat,
          longitude: lon,
          timezone: 'auto',
          // Local times are ambiguous on daylight-saving days.
          timeformat: 'unixtime',
          forecast_hours: FORECAST_HOUR_COUNT,
          current: CURRENT_VARIABLES,
          hourly: `${CURRENT_VARIABLES},precipitation_probability`,
        },
      });
      return parseOpenMeteoForecast(response.data);
    },
  };
}
