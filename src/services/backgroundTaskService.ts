import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'togs-refresh';
const MINIMUM_INTERVAL_MINUTES = 60;

export interface BackgroundTaskService {
  /** Must run at module scope, because the system can start the JavaScript without rendering the app. */
  define(task: () => Promise<void>): void;
  /** Asks the system to run the defined task periodically. The system decides when. */
  register(): Promise<void>;
}

export const phoneBackgroundTaskService: BackgroundTaskService = {
  define: (task) =>
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
