import dayjs from 'dayjs';

import { CONDITION_LABELS, FORECAST_HOUR_COUNT } from '../../src/domain/weather';
import type { WeatherService } from '../../src/services/weatherService';
import type { Forecast, HourlyForecast, WeatherIcon } from '../../src/types/weather';

interface WeatherScenario {
  label: string;
  tempC: number;
  feelsLikeC: number;
  windKph: number;
  icon: WeatherIcon;
  /** By hours from now, repeating daily. Later hours are dry. */
  precipProbs: number[];
}

export const WEATHER_SCENARIOS = {
  rain: {
    label: 'Rain',
    tempC: 8,
    feelsLikeC: 6,
    windKph: 14,
    icon: 'rain',
    precipProbs: [10, 10, 40, 70, 70, 50],
  },
  cold: { label: 'Cold', tempC: 10, feelsLikeC: 8, windKph: 18, icon: 'cloudy', precipProbs: [] },
  mild: { label: 'Mild', tempC: 19, feelsLikeC: 19, windKph: 8, icon: 'partly-cloudy-day', precipProbs: [] },
  hot: { label: 'Hot', tempC: 30, feelsLikeC: 32, windKph: 5, icon: 'clear-day', precipProbs: [] },
  snow: {
    label: 'Snow',
    tempC: -4,
    feelsLikeC: -9,
    windKph: 20,
    icon: 'snow',
    precipProbs: [80, 90, 90, 70, 40],
  },
  summerStorm: {
    label: 'Summer storm',
    tempC: 27,
    feelsLikeC: 30,
    windKph: 24,
    icon: 'thunderstorm',
    precipProbs: [30, 50, 80, 90, 60, 30],
  },
} satisfies Record<string, WeatherScenario>;

export type WeatherScenarioName = keyof typeof WEATHER_SCENARIOS;

/** Added to the scenario's temperatures, by hours from now. The values sum to 0 over 12 hours. */
const TEMPERATURE_OFFSETS_C = [0, 0, 1, 1, 2, 2, 1, 0, -1, -2, -2, -2];

export interface FakeWeatherService extends WeatherService {
  scenario: WeatherScenarioName;
  isUnreachable: boolean;
}

function getHourlyIcon(scenario: WeatherScenario, precipProb: number, hourOfDay: number): WeatherIcon {
  if (precipProb >= 60) return scenario.icon;
  if (precipProb >= 40 && scenario.icon === 'rain') return 'drizzle';
  if (precipProb > 0 || scenario.icon === 'cloudy') return 'cloudy';
  const period = hourOfDay >= 7 && hourOfDay < 19 ? 'day' : 'night';
  return scenario.icon === 'clear-day' ? `clear-${period}` : `partly-cloudy-${period}`;
}

function buildForecast(scenario: WeatherScenario, now: Date): Forecast {
  const { tempC, feelsLikeC, windKph, icon, precipProbs } = scenario;
  const hourly = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index): HourlyForecast => {
    const time = dayjs(now).startOf('hour').add(index, 'hour');
    const offsetC = TEMPERATURE_OFFSETS_C[index % TEMPERATURE_OFFSETS_C.length] ?? 0;
    const precipProb = precipProbs[index % 24] ?? 0;
    return {
      time: time.toISOString(),
      tempC: tempC + offsetC,
      feelsLikeC: feelsLikeC + offsetC,
      precipProb,
      windKph,
      icon: getHourlyIcon(scenario, precipProb, time.hour()),
    };
  });
  const conditions = CONDITION_LABELS[icon];
  return { tempC, feelsLikeC, windKph, icon, conditions, precipProb: precipProbs[0] ?? 0, hourly };
}

export function createFakeWeatherService(getNow: () => Date): FakeWeatherService {
  const service: FakeWeatherService = {
    scenario: 'rain',
    isUnreachable: false,
    async getForecast() {
      if (service.isUnreachable) throw new Error('FakeWeatherService.isUnreachable is true');
      return buildForecast(WEATHER_SCENARIOS[service.scenario], getNow());
    },
  };
  return service;
}
