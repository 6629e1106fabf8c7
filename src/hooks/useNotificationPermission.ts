import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { requestNotificationPermission } from '../stores/notificationActions';
import type { PermissionState } from '../types/permission';
import { useApp, useSession } from './useApp';

interface NotificationPermission {
  /** Null until the system has answered. */
  permission: PermissionState | null;
  requestPermission(): Promise<void>;
}

/** Re-reads the permission on focus and on foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const app = useApp();
  const isFocused = useIsFocused();
  const foregroundCount = useSession((session) => session.foregroundCount);
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (isFocused) void app.services.notifications.getPermission().then(setPermission);
  }, [app, isFocused, foregroundCount]);

  return {
    permission,
    requestPermission: async () => setPermission(await requestNotificationPermission(app)),
  };
}
