import { shallow } from 'zustand/vanilla/shallow';

import { buildNotificationSchedule, listTimesFiredToday } from '../domain/notificationSchedule';
import type { PermissionState } from '../types/permission';
import type { AppContext } from './appContext';
import { startSynchronization } from './synchronization';

/** Schedules nothing without the permission, so that an undelivered notification never counts as fired. */
export async function rescheduleNotifications({ data, services }: AppContext): Promise<void> {
  const permission = await services.notifications.getPermission();
  const now = services.getNow();
  const state = data.getState();
  const isEnabled = permission === 'granted' && state.settings.hasCompletedOnboarding;
  const schedule = isEnabled ? buildNotificationSchedule(state, now, services.locale) : [];
  await services.notifications.replaceSchedule(schedule, now);

  const notificationTimes = [
    ...listTimesFiredToday(state.notificationTimes, now),
    ...schedule.map(({ time }) => time),
  ];
  if (!shallow(notificationTimes, data.getState().notificationTimes)) {
    await data.update(() => ({ notificationTimes }));
  }
}

export function startNotificationScheduling(app: AppContext): () => void {
  return startSynchronization(app, rescheduleNotifications);
}

export async function requestNotificationPermission(app: AppContext): Promise<PermissionState> {
  const permission = await app.services.notifications.requestPermission();
  // A failure must not hide the user's answer; the next synchronization schedules again.
  await rescheduleNotifications(app).catch(() => undefined);
  return permission;
}
