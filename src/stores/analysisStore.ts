import { createStore, type StoreApi } from 'zustand/vanilla';

/** One request does both steps: the first lasts until the upload completes. */
export type AnalysisStep = 'removingBackground' | 'detecting';

export type PauseReason = 'serverUnreachable' | 'storageFailed';

export interface AnalysisState {
  /** The step of each item that is being analyzed, by item id. */
  steps: ReadonlyMap<string, AnalysisStep>;
  /** While set, the queue starts no request. */
  pauseReason: PauseReason | null;
  /** Picked photos that are not drafts yet. */
  importingPhotoCount: number;
  /** Photos of the current batch that could not be decoded or stored. */
  failedImportCount: number;
}

export type AnalysisStore = StoreApi<AnalysisState>;

export function createAnalysisStore(): AnalysisStore {
  return createStore<AnalysisState>(() => ({
    steps: new Map(),
    pauseReason: null,
    importingPhotoCount: 0,
    failedImportCount: 0,
  }));
}
