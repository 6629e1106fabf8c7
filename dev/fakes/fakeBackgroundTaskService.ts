import type { BackgroundTaskService } from '../../src/services/backgroundTaskService';

interface FakeBackgroundTaskService extends BackgroundTaskService {
  isRegistered: boolean;
  /** Runs the defined task once, as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTaskService(): FakeBackgroundTaskService {
  const service: FakeBackgroundTaskService = {
    isRegistered: false,
    runTask: () => Promise.reject(new Error('runTask was called before define')),
    define(task) {
      service.runTask = task;
    },
    async register() {
      service.isRegistered = true;
    },
  };
  return service;
}
