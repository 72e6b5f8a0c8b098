import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { refreshInBackground } from './backgroundRefresh';

const TASK = 'school-check-refresh';
const SHORTEST_ALLOWED_MINUTES = 15;

/** Must run at every launch, since the system may start the app just for this task. */
export function defineBackgroundRefresh(): void {
  defineTask(TASK, async () => {
    await refreshInBackground();
    return BackgroundTaskResult.Success;
  });
}

export const scheduleBackgroundRefresh = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_ALLOWED_MINUTES });
