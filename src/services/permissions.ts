import type { PermissionState } from '../types/permission';

interface ExpoPermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

export function toPermissionState({ status, granted, canAskAgain }: ExpoPermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
