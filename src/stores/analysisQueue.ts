import { ServerUnreachableError } from '../api/errors';
import { MINUTE_MS } from '../domain/dates';
import { findItemOrDraft, updateItemOrDraft } from '../domain/drafts';
import { removeRecords } from '../domain/records';
import type { Item } from '../types/item';
import type { AnalysisStep, PauseReason } from './analysisStore';
import { analyzeItem } from './analyzeItem';
import type { AppContext } from './appContext';

const MAX_CONCURRENT_REQUESTS = 3;
const FIRST_PAUSE_MS = 30_000;
const MAX_PAUSE_MS = 15 * MINUTE_MS;

interface Job {
  photoFileName: string;
  controller: AbortController;
}

export function resumeAnalysis(app: AppContext): void {
  app.analysis.setState({ pauseReason: null });
}

/** Queues a failed item again, and resumes the queue if it is paused. */
export async function retryAnalysis(app: AppContext, itemId: string): Promise<void> {
  await app.data.update((data) =>
    updateItemOrDraft(data, itemId, (item) => ({ ...item, aiStatus: 'pending' })),
  );
  resumeAnalysis(app);
}

function setStep(app: AppContext, itemId: string, step: AnalysisStep | null): void {
  app.analysis.setState(({ steps }) => ({
    steps: step ? new Map(steps).set(itemId, step) : removeRecords(steps, [itemId]),
  }));
}

/** Drafts come first, because the user is waiting for them. */
function getPendingItems(app: AppContext): Item[] {
  const { drafts, items } = app.data.getState();
  return [...drafts.values(), ...items.values()].filter((item) => item.aiStatus === 'pending');
}

/**
 * Analyzes every pending draft and item. The stored `aiStatus` is the queue, so it survives a restart.
 * After a failure that leaves an item pending, the queue pauses for a time that doubles with each pause.
 */
export function startAnalysisQueue(app: AppContext): () => void {
  const jobs = new Map<string, Job>();
  let pauseMs = FIRST_PAUSE_MS;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function pauseQueue(pauseReason: PauseReason): void {
    if (app.analysis.getState().pauseReason) return;
    app.analysis.setState({ pauseReason });
    clearTimeout(resumeTimer);
    resumeTimer = setTimeout(() => resumeAnalysis(app), pauseMs);
    pauseMs = Math.min(2 * pauseMs, MAX_PAUSE_MS);
  }

  async function runJob(item: Item): Promise<void> {
    const controller = new AbortController();
    const job = { photoFileName: item.imageOriginalPath, controller };
    jobs.set(item.id, job);
    setStep(app, item.id, 'removingBackground');
    try {
      await analyzeItem(app, item, {
        signal: controller.signal,
        onUploadComplete: () => jobs.get(item.id) === job && setStep(app, item.id, 'detecting'),
      });
      pauseMs = FIRST_PAUSE_MS;
    } catch (error) {
      if (!controller.signal.aborted) {
        pauseQueue(error instanceof ServerUnreachableError ? 'serverUnreachable' : 'storageFailed');
      }
    }
    jobs.delete(item.id);
    setStep(app, item.id, null);
    startJobs();
  }

  function startJobs(): void {
    if (isStopped || !app.session.getState().isOnline || app.analysis.getState().pauseReason) return;
    for (const item of getPendingItems(app)) {
      if (jobs.size < MAX_CONCURRENT_REQUESTS && !jobs.has(item.id)) void runJob(item);
    }
  }

  /** Aborts the request of an item that was deleted or whose photo changed. */
  function abortStaleJobs(): void {
    for (const [itemId, { photoFileName, controller }] of jobs) {
      if (findItemOrDraft(app.data.getState(), itemId)?.imageOriginalPath !== photoFileName)
        controller.abort();
    }
  }

  const unsubscribeFunctions = [
    app.data.subscribe((data, previous) => {
      if (data.items === previous.items && data.drafts === previous.drafts) return;
      abortStaleJobs();
      startJobs();
    }),
    app.analysis.subscribe(({ pauseReason }, previous) => {
      if (previous.pauseReason && !pauseReason) startJobs();
    }),
    app.session.subscribe(({ isOnline, foregroundCount }, previous) => {
      if (isOnline === previous.isOnline && foregroundCount === previous.foregroundCount) return;
      resumeAnalysis(app);
      startJobs();
    }),
  ];
  resumeAnalysis(app);
  startJobs();

  return function stopAnalysisQueue() {
    isStopped = true;
    clearTimeout(resumeTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    for (const { controller } of jobs.values()) controller.abort();
  };
}
