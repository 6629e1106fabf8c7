import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { createPhoneArchiveFileService } from './archiveFileService';
import { phoneBackgroundTaskService } from './backgroundTaskService';
import { createPhoneConnectivityService } from './connectivityService';
import { getDeviceLocale } from './deviceLocale';
import { createPhoneImageStore } from './imageStore';
import { phoneLocationService } from './locationService';
import { createPhoneNotificationService } from './notificationService';
import { PhoneTimePicker } from './PhoneTimePicker';
import { createPhonePhotoService } from './photoService';
import type { DeviceServices } from './services';
import { phoneSharingService } from './sharingService';
import { createPhoneWidgetService } from './widgetService';

export function createPhoneServices(): DeviceServices {
  return {
    archiveFiles: createPhoneArchiveFileService(),
    backgroundTask: phoneBackgroundTaskService,
    connectivity: createPhoneConnectivityService(),
    images: createPhoneImageStore(),
    locale: getDeviceLocale(),
    location: phoneLocationService,
    notifications: createPhoneNotificationService(),
    photos: createPhonePhotoService(),
    sharing: phoneSharingService,
    storage: AsyncStorage,
    widget: createPhoneWidgetService(),
    TimePicker: PhoneTimePicker,
    setNativeColorScheme: Appearance.setColorScheme,
    createId: randomUUID,
    getNow: () => new Date(),
  };
}
