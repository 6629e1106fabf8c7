import { loadCityTable } from '../data/cityTable';
import { getLocationLabel } from '../domain/cities';
import { MINUTE_MS } from '../domain/dates';
import { roundCoordinates } from '../domain/geo';
import { isSnapshotExpired, needsWeatherRefresh, type WeatherLocation } from '../domain/weatherRefresh';
import type { PermissionState } from '../types/permission';
import type { WeatherSnapshot } from '../types/weather';
import type { AppContext } from './appContext';
import { updateSettings } from './settingsActions';
import type { WeatherState } from './weatherStore';

/** How often the position is re-read, and a failed refresh retried, while the app is open. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

type LocationResolver = (app: AppContext) => Promise<WeatherLocation | null>;

const getLastLocation: LocationResolver = async ({ data, services }) => {
  const { settings, weatherSnapshot: snapshot } = data.getState();
  if (settings.manualCity) return settings.manualCity;
  // The snapshot holds the phone's last position, which must not be sent once the permission is revoked.
  if (!snapshot || (await services.location.getPermission()) !== 'granted') return null;
  return { lat: snapshot.lat, lon: snapshot.lon, name: snapshot.cityName };
};

const getCurrentLocation: LocationResolver = async (app) => {
  const locationPermission = await app.services.location.getPermission();
  app.weather.setState({ locationPermission });
  const { manualCity, hasCompletedOnboarding } = app.data.getState().settings;
  if (manualCity) return manualCity;
  // Onboarding also follows Delete all data, after which no position may be stored.
  if (locationPermission !== 'granted' || !hasCompletedOnboarding) return null;
  return (await app.services.location.getPosition()) ?? getLastLocation(app);
};

async function fetchSnapshot({ services }: AppContext, location: WeatherLocation): Promise<WeatherSnapshot> {
  const coordinates = roundCoordinates(location);
  return {
    ...(await services.weather.getForecast(coordinates)),
    ...coordinates,
    id: services.createId(),
    fetchedAt: services.getNow().toISOString(),
    cityName: location.name ?? getLocationLabel(loadCityTable(), coordinates),
  };
}

async function runRefresh(app: AppContext, getLocation: LocationResolver, isForced: boolean): Promise<void> {
  const { data, services, session, weather } = app;
  const refreshId = weather.getState().refreshId + 1;
  const isLatest = (): boolean => weather.getState().refreshId === refreshId;

  async function updateSnapshot(): Promise<WeatherState['outcome']> {
    const location = await getLocation(app);
    if (!location) return 'noLocation';
    const isDue =
      isForced || needsWeatherRefresh(data.getState().weatherSnapshot, location, services.getNow());
    if (!isDue || !isLatest()) return 'succeeded';
    if (!session.getState().isOnline) return 'failed';
    const weatherSnapshot = await fetchSnapshot(app, location);
    await data.update(() => (isLatest() ? { weatherSnapshot } : {}));
    return 'succeeded';
  }

  weather.setState({ isRefreshing: true, refreshId, refreshStartedAtMs: services.getNow().getTime() });
  const outcome = await updateSnapshot().catch(() => 'failed' as const);
  if (isLatest()) weather.setState({ outcome, isRefreshing: false, hasSettled: true });
}

/** Fetches a forecast when the snapshot is too old or too distant, or when `isForced`. Never rejects. */
export function refreshWeather(app: AppContext, { isForced = false } = {}): Promise<void> {
  return runRefresh(app, getCurrentLocation, isForced);
}

/** Does not read the phone's position, so it can run in the background. Never rejects. */
export function refreshWeatherForLastLocation(app: AppContext): Promise<void> {
  return runRefresh(app, getLastLocation, false);
}

/** Requests the location permission. When it is granted, the phone's position replaces the manual city. */
export async function switchToDeviceLocation(app: AppContext): Promise<PermissionState> {
  const locationPermission = await app.services.location.requestPermission();
  app.weather.setState({ locationPermission });
  if (locationPermission === 'granted') {
    await updateSettings(app, { manualCity: null });
    void refreshWeather(app, { isForced: true });
  }
  return locationPermission;
}

function isPollDue({ data, weather }: AppContext, now: Date): boolean {
  const { isRefreshing, outcome, refreshStartedAtMs } = weather.getState();
  const { weatherSnapshot } = data.getState();
  if (isRefreshing) return false;
  if (outcome === 'succeeded' && weatherSnapshot && isSnapshotExpired(weatherSnapshot, now)) return true;
  return now.getTime() - refreshStartedAtMs >= POLL_INTERVAL_MS;
}

export function startWeatherRefresh(app: AppContext): () => void {
  void refreshWeather(app);
  const unsubscribeFromData = app.data.subscribe((state, previous) => {
    const hasCityChanged = state.settings.manualCity !== previous.settings.manualCity;
    const hasOnboardingChanged =
      state.settings.hasCompletedOnboarding !== previous.settings.hasCompletedOnboarding;
    if (hasCityChanged || hasOnboardingChanged) void refreshWeather(app);
  });
  const unsubscribeFromSession = app.session.subscribe((state, previous) => {
    const hasReconnected = state.isOnline && !previous.isOnline;
    const hasResumed = state.foregroundCount !== previous.foregroundCount;
    if (hasReconnected || hasResumed || (state.now !== previous.now && isPollDue(app, state.now))) {
      void refreshWeather(app);
    }
  });
  return () => {
    unsubscribeFromData();
    unsubscribeFromSession();
  };
}
