import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import noop from 'lodash/noop';
import type { Services } from '@/services';
import { runBackgroundSync } from '@/sync/background';

const TASK_NAME = 'upload-shipments';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at the top level of an entry point: the system runs the task without mounting a view. */
export function registerUploadTask(services: Services): void {
  defineTask(TASK_NAME, () =>
    runBackgroundSync(services).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses background work, uploads still run while the app is open.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(noop);
}
