import type { LocationService } from '../../src/services/locationService';
import type { PermissionState } from '../../src/types/permission';
import type { Coordinates } from '../../src/types/weather';

const LONDON: Coordinates = { lat: 51.5074, lon: -0.1278 };

interface FakeLocationService extends LocationService {
  permission: PermissionState;
  /** The outcome of a request while `permission` is `undetermined`. */
  permissionAfterRequest: PermissionState;
  /** Null simulates location services that are off. */
  position: Coordinates | null;
}

export function createFakeLocationService(): FakeLocationService {
  const service: FakeLocationService = {
    permission: 'granted',
    permissionAfterRequest: 'granted',
    position: LONDON,
    getPermission: async () => service.permission,
    async requestPermission() {
      if (service.permission === 'undetermined') service.permission = service.permissionAfterRequest;
      return service.permission;
    },
    getPosition: async () => service.position,
  };
  return service;
}
