import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/keyValueStorage';
import { createRepository, type LoadResult } from '../storage/repository';
import type { StoredData } from '../types/storedData';

/** The in-memory copy of what is stored. It has no `setState`: every change goes through `update`. */
export interface DataStore extends Pick<StoreApi<StoredData>, 'getState' | 'getInitialState' | 'subscribe'> {
  load(): Promise<LoadResult>;
  /**
   * Runs `getChanges` on the latest state, writes the changed records, then publishes them.
   * Updates run one at a time, so a check inside `getChanges` cannot race with another update.
   * When the write fails, the promise rejects and the state is unchanged.
   */
  update(getChanges: (data: StoredData) => Partial<StoredData>): Promise<void>;
  /** Deletes the copies of unreadable records. */
  clearQuarantine(): Promise<void>;
  /** Records that the user has been told about every quarantined record. */
  clearQuarantineNotices(): Promise<void>;
}

export function createDataStore(storage: KeyValueStorage, defaults: StoredData): DataStore {
  const { setState, ...store } = createStore<StoredData>(() => defaults);
  const repository = createRepository(storage);
  let isLoaded = false;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    ...store,
    load: () =>
      enqueueTask(async () => {
        const result = await repository.load(defaults);
        isLoaded = true;
        setState(result.data);
        return result;
      }),
    update: (getChanges) =>
      enqueueTask(async () => {
        if (!isLoaded) throw new Error('DataStore.update was called before DataStore.load succeeded');
        const previous = store.getState();
        const next = { ...previous, ...getChanges(previous) };
        await repository.save(previous, next);
        setState(next);
      }),
    clearQuarantine: () => enqueueTask(repository.clearQuarantine),
    clearQuarantineNotices: () => enqueueTask(repository.clearQuarantineNotices),
  };
}
