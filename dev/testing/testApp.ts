import { getImagePaths } from '../../src/domain/garments';
import { upsertRecords } from '../../src/domain/records';
import { createAppContext, type AppContext } from '../../src/stores/appContext';
import { purchasePlan } from '../../src/stores/entitlementActions';
import { loadData } from '../../src/stores/loadActions';
import type { PlannedOutfit, WearRecord } from '../../src/types/calendar';
import type { Item } from '../../src/types/item';
import type { DailySuggestion, Outfit } from '../../src/types/outfit';
import type { UsageCounter } from '../../src/types/premium';
import type { Settings } from '../../src/types/settings';
import type { WeatherSnapshot } from '../../src/types/weather';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { TEST_NOW } from './records';

export interface TestApp extends AppContext {
  services: FakeServices;
}

export interface TestAppOptions {
  items?: Item[];
  drafts?: Item[];
  outfits?: Outfit[];
  wearRecords?: WearRecord[];
  plannedOutfits?: PlannedOutfit[];
  dailySuggestions?: DailySuggestion[];
  settings?: Partial<Settings>;
  usage?: UsageCounter;
  weatherSnapshot?: WeatherSnapshot;
  isPremium?: boolean;
  now?: Date;
  /** Adjusts the fakes before the app uses them. */
  configureServices?: (services: FakeServices) => void;
}

/** Returns a loaded app on the same services, as after a restart. No subscription is running. */
export async function restartTestApp(services: FakeServices): Promise<TestApp> {
  const app = { ...createAppContext(services), services };
  await loadData(app);
  return app;
}

/** Returns a loaded, onboarded app on fakes, with the records and their image files stored. No subscription is running. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const {
    items = [],
    drafts = [],
    outfits = [],
    wearRecords = [],
    plannedOutfits = [],
    dailySuggestions = [],
  } = options;
  const app = await restartTestApp(createFakeServices(options.now ?? TEST_NOW));
  for (const fileName of [...items, ...drafts].flatMap(getImagePaths)) {
    await app.services.images.writeBase64(fileName, fileName);
  }
  await app.data.update((data) => ({
    items: upsertRecords(data.items, items),
    drafts: upsertRecords(data.drafts, drafts),
    outfits: upsertRecords(data.outfits, outfits),
    wearRecords: upsertRecords(data.wearRecords, wearRecords),
    plannedOutfits: upsertRecords(data.plannedOutfits, plannedOutfits),
    dailySuggestions: upsertRecords(data.dailySuggestions, dailySuggestions),
    settings: { ...data.settings, hasCompletedOnboarding: true, ...options.settings },
    usage: options.usage ?? null,
    weatherSnapshot: options.weatherSnapshot ?? null,
  }));
  if (options.isPremium) await purchasePlan(app, 'yearly');
  options.configureServices?.(app.services);
  return app;
}
