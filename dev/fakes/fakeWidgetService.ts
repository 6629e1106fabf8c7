import type { WidgetService } from '../../src/services/widgetService';
import type { WidgetPayload } from '../../src/types/widget';

interface FakeWidgetService extends WidgetService {
  /** The last published payload, or null before the first one and after `clear`. */
  payload: WidgetPayload | null;
}

export function createFakeWidgetService(): FakeWidgetService {
  const service: FakeWidgetService = {
    payload: null,
    async publish(payload) {
      service.payload = payload;
    },
    async clear() {
      service.payload = null;
    },
  };
  return service;
}
