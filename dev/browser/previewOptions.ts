import { Dimensions } from 'react-native';

import { refreshClock } from '../../src/stores/clockActions';
import { purchasePlan } from '../../src/stores/entitlementActions';
import { loadData } from '../../src/stores/loadActions';
import { updateSettings } from '../../src/stores/settingsActions';
import type { PermissionState } from '../../src/types/permission';
import { loadDemoCloset } from '../demo/demoCloset';
import type { DevEnvironment } from '../devEnvironment';
import type { FakeServices } from '../fakes/fakeServices';
import type { WeatherScenarioName } from '../fakes/fakeWeatherService';

/** The starting state that Playwright requests. Stored data is set up once, so a reload acts as a restart. */
export interface PreviewOptions {
  /** Local time, such as `2027-01-12T08:00`. The clock runs on from there. */
  now: string;
  /** The value that `useWindowDimensions` reports. It does not scale the text. */
  fontScale?: number;
  showsDeveloperMenu?: boolean;
  isStorageUnreadable?: boolean;
  hasDemoCloset?: boolean;
  showsOnboarding?: boolean;
  isPremium?: boolean;
  /** Also grants premium. */
  isDark?: boolean;
  weatherScenario?: WeatherScenarioName;
  isWeatherUnreachable?: boolean;
  locationPermission?: PermissionState;
}

export interface PreviewHandle extends DevEnvironment {
  /** The stand-ins for location, notifications and the widget. */
  fakes: FakeServices;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** For `page.evaluate`. */
    togs: PreviewHandle;
  }
}

const SET_UP_KEY = 'hasAppliedPreviewOptions';

export async function applyPreviewOptions(
  { app, controls, weather, fakes }: PreviewHandle,
  options: PreviewOptions,
): Promise<void> {
  // A browser has no text size setting, and react-native-web has no setter for it.
  Dimensions.get('window').fontScale = options.fontScale ?? 1;
  controls.setState({ clockOffsetMs: Date.parse(options.now) - Date.now() });
  refreshClock(app);
  weather.scenario = options.weatherScenario ?? weather.scenario;
  weather.isUnreachable = options.isWeatherUnreachable ?? false;
  fakes.location.permission = options.locationPermission ?? 'granted';

  if (options.isStorageUnreadable) {
    app.services.storage.getAllKeys = () => Promise.reject(new Error('isStorageUnreadable is set'));
    return;
  }
  if (sessionStorage.getItem(SET_UP_KEY)) return;
  sessionStorage.setItem(SET_UP_KEY, 'true');
  await loadData(app);
  await updateSettings(app, {
    hasCompletedOnboarding: !options.showsOnboarding,
    darkMode: options.isDark ?? false,
  });
  if (options.isPremium || options.isDark) await purchasePlan(app, 'yearly');
  if (options.hasDemoCloset) await loadDemoCloset(app);
}
