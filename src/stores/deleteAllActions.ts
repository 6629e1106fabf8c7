import { createEmptyData } from '../storage/emptyData';
import type { AppContext } from './appContext';

async function removeAllImages({ services: { images } }: AppContext): Promise<void> {
  await Promise.all((await images.listFileNames()).map((fileName) => images.remove(fileName)));
}

/**
 * Returns the app to onboarding. The entitlement stays because it was paid for, and the usage counter stays so that
 * this cannot reset the daily quota. Rejects when any step fails; the other clean-up steps still run.
 */
export async function deleteAllData(app: AppContext): Promise<void> {
  const { archiveFiles, locale, notifications, widget } = app.services;
  // With the quarantine empty, the next start removes any image that an interruption leaves behind.
  await app.data.clearQuarantine();
  await app.data.update(({ entitlement, usage }) => ({
    ...createEmptyData(locale.temperatureUnit),
    entitlement,
    usage,
  }));
  app.suggestion.setState(app.suggestion.getInitialState());

  const results = await Promise.allSettled([
    removeAllImages(app),
    archiveFiles.clearCaches(),
    notifications.cancelAll(),
    widget.clear(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
