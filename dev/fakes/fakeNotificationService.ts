import type { NotificationService } from '../../src/services/notificationService';
import type { ScheduledNotification } from '../../src/types/notification';
import type { PermissionState } from '../../src/types/permission';

interface FakeNotificationService extends NotificationService {
  permission: PermissionState;
  /** The state after the user answers the system prompt. */
  permissionAfterRequest: PermissionState;
  /** The notifications of the last `replaceSchedule` call. */
  scheduled: readonly ScheduledNotification[];
  emitTap(): void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const listeners = new Set<() => void>();
  const service: FakeNotificationService = {
    permission: 'undetermined',
    permissionAfterRequest: 'granted',
    scheduled: [],
    getPermission: async () => service.permission,
    async requestPermission() {
      const canPrompt = service.permission === 'undetermined' || service.permission === 'denied';
      if (canPrompt) service.permission = service.permissionAfterRequest;
      return service.permission;
    },
    async replaceSchedule(notifications) {
      service.scheduled = notifications;
    },
    async cancelAll() {
      service.scheduled = [];
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitTap: () => listeners.forEach((listener) => listener()),
  };
  return service;
}
