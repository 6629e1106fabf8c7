import type { ComponentType } from 'react';

import type { WardrobeApi } from '../api/wardrobeApi';
import type { DeviceLocale } from '../types/locale';
import type { ArchiveFileService } from './archiveFileService';
import type { BackgroundTaskService } from './backgroundTaskService';
import type { BillingService } from './billingService';
import type { ConnectivityService } from './connectivityService';
import type { ImageStore } from './imageStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationService } from './locationService';
import type { NotificationService } from './notificationService';
import type { PhotoService } from './photoService';
import type { SharingService } from './sharingService';
import type { TimePickerProps } from './timePicker';
import type { WeatherService } from './weatherService';
import type { WidgetService } from './widgetService';

/** Everything outside the JavaScript runtime. An entry point creates these and hands them to the app. */
export interface Services {
  api: WardrobeApi;
  archiveFiles: ArchiveFileService;
  backgroundTask: BackgroundTaskService;
  billing: BillingService;
  connectivity: ConnectivityService;
  images: ImageStore;
  locale: DeviceLocale;
  location: LocationService;
  notifications: NotificationService;
  photos: PhotoService;
  sharing: SharingService;
  storage: KeyValueStorage;
  weather: WeatherService;
  widget: WidgetService;
  TimePicker: ComponentType<TimePickerProps>;
  /** Themes what the system draws for the app, such as the keyboard and pickers. */
  setNativeColorScheme(scheme: 'light' | 'dark'): void;
  createId(): string;
  getNow(): Date;
}

/** The services that need no server address or store. */
export type DeviceServices = Omit<Services, 'api' | 'billing' | 'weather'>;
