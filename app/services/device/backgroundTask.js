import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-reports';
// The earliest that iOS may wake the app again. The task itself refreshes at most once a day.
const MINIMUM_INTERVAL_MINUTES = 4 * 60;

/** Call at module scope: the task must be defined before iOS runs it, whatever is mounted. */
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
  // Background refresh is best effort: if iOS refuses it, the app still refreshes when opened.
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    () => {},
  );
}
