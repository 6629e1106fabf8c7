import type { AppContext } from './appContext';
import { refreshClock } from './clockActions';
import { prepareDailyOutfits } from './dailyOutfitActions';
import { loadData } from './loadActions';
import { rescheduleNotifications } from './notificationActions';
import { refreshWeatherForLastLocation } from './weatherActions';
import { publishWidget } from './widgetActions';

async function refreshInBackground(app: AppContext): Promise<void> {
  await loadData(app);
  // Publishing the empty defaults would erase a correct widget and schedule.
  if (app.session.getState().loadStatus === 'failed') throw new Error('The stored data failed to load');
  if (!app.data.getState().settings.hasCompletedOnboarding) return;

  refreshClock(app);
  await refreshWeatherForLastLocation(app);
  await prepareDailyOutfits(app);
  await Promise.all([publishWidget(app), rescheduleNotifications(app)]);
}

/** An entry point must call this at module scope; see `BackgroundTaskService.define`. */
export function defineBackgroundRefresh(app: AppContext): void {
  const { backgroundTask } = app.services;
  backgroundTask.define(() => refreshInBackground(app));
  // Without the task, the widget and the schedule still refresh whenever the app opens.
  backgroundTask.register().catch(() => undefined);
}
