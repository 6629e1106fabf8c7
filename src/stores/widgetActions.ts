import { buildWidgetPayload, listThumbnailPaths } from '../domain/widgetPayload';
import type { AppContext } from './appContext';
import { startSynchronization } from './synchronization';

/** Clears the widget until onboarding completes, which also covers a publish that raced with "Delete all data". */
export async function publishWidget({ data, services }: AppContext): Promise<void> {
  if (!data.getState().settings.hasCompletedOnboarding) return services.widget.clear();
  const payload = buildWidgetPayload(data.getState(), services.getNow(), services.locale);
  const thumbnailUris = listThumbnailPaths(payload).map((path) => [path, services.images.getUri(path)]);
  await services.widget.publish(payload, Object.fromEntries(thumbnailUris));
}

export function startWidgetPublishing(app: AppContext): () => void {
  return startSynchronization(app, publishWidget);
}
