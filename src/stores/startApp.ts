import { AppState } from 'react-native';

import { MINUTE_MS } from '../domain/dates';
import { startAnalysisQueue } from './analysisQueue';
import type { AppContext } from './appContext';
import { refreshClock } from './clockActions';
import { startDailyOutfit } from './dailyOutfitActions';
import { recoverDrafts } from './draftActions';
import { startEntitlementRefresh } from './entitlementActions';
import { loadData } from './loadActions';
import { startNotificationScheduling } from './notificationActions';
import { startWeatherRefresh } from './weatherActions';
import { startWidgetPublishing } from './widgetActions';

/** These write stored data, so they start only once it has loaded. */
const DATA_SUBSCRIPTIONS = [
  startEntitlementRefresh,
  startWeatherRefresh,
  startDailyOutfit,
  startAnalysisQueue,
  startWidgetPublishing,
  startNotificationScheduling,
];

/** Ticks on each whole minute, so the date changes at midnight, and on each return to the foreground. */
function startClock(app: AppContext): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const advanceClock = (): void => {
    refreshClock(app);
    timer = setTimeout(advanceClock, MINUTE_MS - (app.services.getNow().getTime() % MINUTE_MS));
  };
  advanceClock();

  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    refreshClock(app);
    app.session.setState(({ foregroundCount }) => ({ foregroundCount: foregroundCount + 1 }));
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Loads the stored data and starts every subscription. Returns the function that stops them. */
export function startApp(app: AppContext): () => void {
  const stopFunctions = [
    startClock(app),
    app.services.connectivity.subscribe((isOnline) => app.session.setState({ isOnline })),
  ];
  const startDataSubscriptions = (): void => {
    stopFunctions.push(...DATA_SUBSCRIPTIONS.map((startSubscription) => startSubscription(app)));
    void recoverDrafts(app);
  };

  // The background task can load the data before the interface starts.
  if (app.session.getState().loadStatus === 'ready') {
    startDataSubscriptions();
  } else {
    const stopWaiting = app.session.subscribe(({ loadStatus }) => {
      if (loadStatus !== 'ready') return;
      stopWaiting();
      startDataSubscriptions();
    });
    stopFunctions.push(stopWaiting);
    void loadData(app);
  }
  return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
}
