import { shallow } from 'zustand/vanilla/shallow';

import { selectSummaryData } from '../domain/dailyOutfitSummary';
import type { AppContext } from './appContext';

function selectInputs({ data, session }: AppContext): object {
  const { now, today, foregroundCount } = session.getState();
  const timeZoneOffset = now.getTimezoneOffset();
  return { ...selectSummaryData(data.getState()), today, foregroundCount, timeZoneOffset };
}

/**
 * Keeps a copy outside the app current: runs `synchronize` now, after each change of the summary data,
 * date or time zone, and on foreground. Runs never overlap, and changes during one cause a single further run.
 */
export function startSynchronization(
  app: AppContext,
  synchronize: (app: AppContext) => Promise<void>,
): () => void {
  let synchronizedInputs: object | null = null;
  let isRunning = false;
  let isStopped = false;

  async function runWhileChanged(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    try {
      while (!isStopped && !shallow(synchronizedInputs, selectInputs(app))) {
        synchronizedInputs = selectInputs(app);
        await synchronize(app);
      }
    } catch {
      // The next store change retries, which is at the latest the clock's next minute.
      synchronizedInputs = null;
    } finally {
      isRunning = false;
    }
  }

  const unsubscribers = [app.data.subscribe(runWhileChanged), app.session.subscribe(runWhileChanged)];
  void runWhileChanged();
  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
