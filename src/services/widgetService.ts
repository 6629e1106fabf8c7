import { requireWidgetModule } from '../../modules/togs-widget';
import type { WidgetPayload } from '../types/widget';

export interface WidgetService {
  /** `thumbnailUris` maps each of the payload's thumbnail file names to its source image. */
  publish(payload: WidgetPayload, thumbnailUris: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}

export function createPhoneWidgetService(): WidgetService {
  const widgetModule = requireWidgetModule();
  return {
    publish: (payload, thumbnailUris) => widgetModule.publish(JSON.stringify(payload), thumbnailUris),
    clear: () => widgetModule.clear(),
  };
}
