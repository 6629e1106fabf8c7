import { shallow } from 'zustand/vanilla/shallow';

import { selectSummaryData } from '../domain/dailyOutfitSummary';
import type { AppContext } from './appContext';
import { coalesceRuns } from './coalescedRuns';

function selectInputs({ data, session }: AppContext): object {
  const { now, today, foregroundCount } = session.getState();
  const timeZoneOffset = now.getTimezoneOffset();
  return { ...selectSummaryData(data.getState()), today, foregroundCount, timeZoneOffset };
}

/**
 * Keeps a copy outside the app current: runs `synchronize` now, after each change of the summary data,
 * date or time zone, and on foreground.
 */
export function startSynchronization(
  app: AppContext,
  synchronize: (app: AppContext) => Promise<void>,
): () => void {
  let synchronizedInputs: object | null = null;
  let isStopped = false;

  const requestRun = coalesceRuns(
    async () => {
      const inputs = selectInputs(app);
      if (isStopped || shallow(synchronizedInputs, inputs)) return;
      synchronizedInputs = inputs;
      await synchronize(app);
    },
    () => {
      // The next store change retries, which is at the latest the clock's next minute.
      synchronizedInputs = null;
    },
  );

  const unsubscribers = [app.data.subscribe(requestRun), app.session.subscribe(requestRun)];
  requestRun();
  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
