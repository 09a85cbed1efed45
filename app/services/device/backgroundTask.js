import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-reports';
// The earliest that iOS may wake the app again. The task itself refreshes at most once a day.
const MINIMUM_INTERVAL_MINUTES = 4 * 60;

/** Call at module scope: iOS can launch the app for the task without mounting any component. */
export function installBackgroundTask({ onRun, onExpire }) {
  defineTask(TASK_NAME, async () => {
    const subscription = BackgroundTask.addExpirationListener(onExpire);
    try {
      await onRun();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      subscription.remove();
    }
  });
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
