import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { MINUTE_MS } from '@/common/time';

/**
 * Asks the system to run a job no more often than the interval. It may run far less often.
 * Call this as the bundle loads: the system starts the task without mounting the app.
 */
export function runInBackground(
  name: string,
  intervalMs: number,
  job: () => Promise<boolean>,
): void {
  defineTask(name, async () => {
    const hasSucceeded = await job();
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(name, { minimumInterval: intervalMs / MINUTE_MS }).catch((error) =>
    console.warn(`The system refused the background task "${name}".`, error),
  );
}
