import { createAppContext } from '../../../src/stores/appContext';
import { startApp } from '../../../src/stores/startApp';
import type { FakeServices } from '../../fakes/fakeServices';
import type { TestApp } from '../testApp';

/** One user action causes about ten updates. */
const MAX_UPDATE_COUNT = 200;

/** What the user's actions should have left in the app, tracked independently of it. */
export interface Model {
  itemIds: Set<string>;
  /** The item ids of each saved outfit, by outfit id. */
  savedOutfits: Map<string, string[]>;
  /** The item ids of each outfit that is marked as worn today, by outfit id. */
  wornOutfits: Map<string, string[]>;
  /** The item ids of the outfit that the last step regenerated, if it did. */
  regeneratedItemIds?: string[];
}

export interface RunningApp extends TestApp {
  stop(): void;
  /** Calls of `data.update` since the last reset. */
  updateCount: number;
}

export interface Simulation {
  app: RunningApp;
  model: Model;
}

/** Runs the real subscriptions. An endless loop among them would hang the test, so its updates are rejected. */
export function launchApp(services: FakeServices): RunningApp {
  const app: RunningApp = { ...createAppContext(services), services, stop: () => undefined, updateCount: 0 };
  const { update } = app.data;
  app.data.update = (getChanges) => {
    app.updateCount += 1;
    return hasEndlessLoop(app) ? Promise.reject(new Error('MAX_UPDATE_COUNT exceeded')) : update(getChanges);
  };
  app.stop = startApp(app);
  return app;
}

export function hasEndlessLoop(app: RunningApp): boolean {
  return app.updateCount > MAX_UPDATE_COUNT;
}

/** Advances Jest's fake timers until `task` has ended and the subscriptions are idle. */
export async function runUntilIdle(task: Promise<unknown> = Promise.resolve()): Promise<void> {
  let hasEnded = false;
  const markEnded = (): void => void (hasEnded = true);
  task.then(markEnded, markEnded);
  do await jest.advanceTimersByTimeAsync(100);
  while (!hasEnded);
  await task;
}
