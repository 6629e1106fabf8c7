import type { Services } from '../../src/services/services';
import { createFakeArchiveFileService } from './fakeArchiveFileService';
import { createFakeBackgroundTaskService } from './fakeBackgroundTaskService';
import { createFakeBillingService } from './fakeBillingService';
import { createFakeConnectivityService } from './fakeConnectivityService';
import { createFakeImageStore } from './fakeImageStore';
import { createFakeLocationService } from './fakeLocationService';
import { createFakeNotificationService } from './fakeNotificationService';
import { createFakePhotoService } from './fakePhotoService';
import { createFakeStorage } from './fakeStorage';
import { createFakeWardrobeApi } from './fakeWardrobeApi';
import { createFakeWeatherService } from './fakeWeatherService';
import { createFakeWidgetService } from './fakeWidgetService';

export interface FakeServices extends Services {
  api: ReturnType<typeof createFakeWardrobeApi>;
  archiveFiles: ReturnType<typeof createFakeArchiveFileService>;
  backgroundTask: ReturnType<typeof createFakeBackgroundTaskService>;
  billing: ReturnType<typeof createFakeBillingService>;
  connectivity: ReturnType<typeof createFakeConnectivityService>;
  images: ReturnType<typeof createFakeImageStore>;
  location: ReturnType<typeof createFakeLocationService>;
  notifications: ReturnType<typeof createFakeNotificationService>;
  photos: ReturnType<typeof createFakePhotoService>;
  storage: ReturnType<typeof createFakeStorage>;
  weather: ReturnType<typeof createFakeWeatherService>;
  widget: ReturnType<typeof createFakeWidgetService>;
  /** The URIs passed to `sharing.shareFile`. */
  sharedUris: string[];
  /** The clock stands still between calls. */
  setNow(now: Date): void;
}

let idCount = 0;

/** Imports no React Native module, so Node benchmarks can use it. Rendering the time picker needs `FakeTimePicker`. */
export function createFakeServices(initialNow: Date): FakeServices {
  let now = initialNow;
  const getNow = (): Date => now;
  const sharedUris: string[] = [];
  return {
    api: createFakeWardrobeApi(),
    archiveFiles: createFakeArchiveFileService(),
    backgroundTask: createFakeBackgroundTaskService(),
    billing: createFakeBillingService(getNow),
    connectivity: createFakeConnectivityService(),
    images: createFakeImageStore(),
    locale: {
      languageTag: 'en-GB',
      currencyCode: 'GBP',
      decimalSeparator: '.',
      temperatureUnit: 'C',
      uses24HourClock: true,
      firstWeekday: 1,
    },
    location: createFakeLocationService(),
    notifications: createFakeNotificationService(),
    photos: createFakePhotoService(),
    sharing: {
      async shareFile(uri) {
        sharedUris.push(uri);
      },
    },
    sharedUris,
    storage: createFakeStorage(),
    weather: createFakeWeatherService(getNow),
    widget: createFakeWidgetService(),
    TimePicker: () => null,
    setNativeColorScheme: () => undefined,
    createId: () => `id-${++idCount}`,
    getNow,
    setNow(time) {
      now = time;
    },
  };
}
