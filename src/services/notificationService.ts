import * as Notifications from 'expo-notifications';

import type { ScheduledNotification } from '../types/notification';
import type { PermissionState } from '../types/permission';
import { toPermissionState } from './permissions';

const CHANNEL_ID = 'daily-outfit';

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Replaces those due after `now`. Android can deliver late, so one that is already due stays pending. */
  replaceSchedule(notifications: readonly ScheduledNotification[], now: Date): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that started the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

/** Android 13 shows the permission prompt only after a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily outfit and outerwear alert',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceSchedule(notifications: readonly ScheduledNotification[], now: Date): Promise<void> {
  const times = new Set(notifications.map(({ time }) => time));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (Date.parse(identifier) > now.getTime() && !times.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  if (notifications.length > 0) await createChannel();
  // Scheduling replaces a pending notification that has the same identifier.
  for (const { time, title, body } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: time,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(time),
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(listener: () => void): () => void {
  const reportTap = (): void => {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener();
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  if (Notifications.getLastNotificationResponse()) reportTap();
  return () => subscription.remove();
}

export function createPhoneNotificationService(): NotificationService {
  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      const options = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
      return toPermissionState(await Notifications.requestPermissionsAsync(options));
    },
    replaceSchedule,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
