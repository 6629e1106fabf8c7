import type { Services } from '../services/services';
import { createEmptyData } from '../storage/emptyData';
import { createAnalysisStore, type AnalysisStore } from './analysisStore';
import { createDataStore, type DataStore } from './dataStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSuggestionStore, type SuggestionStore } from './suggestionStore';
import { createWeatherStore, type WeatherStore } from './weatherStore';

/** The services and stores. Actions are plain functions that take this as their first argument. */
export interface AppContext {
  services: Services;
  data: DataStore;
  session: SessionStore;
  analysis: AnalysisStore;
  suggestion: SuggestionStore;
  weather: WeatherStore;
}

export function createAppContext(services: Services): AppContext {
  return {
    services,
    data: createDataStore(services.storage, createEmptyData(services.locale.temperatureUnit)),
    session: createSessionStore(services.getNow()),
    analysis: createAnalysisStore(),
    suggestion: createSuggestionStore(),
    weather: createWeatherStore(),
  };
}
