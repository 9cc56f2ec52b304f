import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { HOUR_MS } from '@/common/time';
import { runInBackground } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

it('gives the system the interval in minutes', () => {
  runInBackground('sync', 6 * HOUR_MS, jest.fn());

  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 360 });
});

it('tells the system of a job that failed', async () => {
  runInBackground('sync', HOUR_MS, async () => false);
  const [, task] = defineTask.mock.lastCall;

  expect(await task()).toBe(BackgroundTaskResult.Failed);
});
