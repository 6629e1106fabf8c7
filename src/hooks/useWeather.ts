import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getWeatherOutlook, type WeatherOutlook } from '../domain/weather';
import type { WeatherState } from '../stores/weatherStore';
import { useApp, useData, useSession } from './useApp';

export function useWeatherState<Selected>(selector: (state: WeatherState) => Selected): Selected {
  return useStore(useApp().weather, selector);
}

/** Follows the clock, so past hours drop out of a cached snapshot. */
export function useWeatherOutlook(): WeatherOutlook | null {
  const snapshot = useData((data) => data.weatherSnapshot);
  const now = useSession((session) => session.now);
  return useMemo(() => getWeatherOutlook(snapshot, now), [snapshot, now]);
}
