import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { MINUTE_MS } from '@/common/time';

/**
 * Asks the system to run a job no more often than the interval. It may run far less often.
 * Call this as the bundle loads: the system starts the task without mounting the app.
 */
export function runInBackground(name: string, intervalMs: number, job: () => Promise<void>): void {
  defineTask(name, async () => {
    try {
      await job();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`The background task "${name}" failed.`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(name, { minimumInterval: intervalMs / MINUTE_MS }).catch((error) =>
    console.warn(`The system refused the background task "${name}".`, error),
  );
}
