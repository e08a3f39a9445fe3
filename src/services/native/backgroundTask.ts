import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export interface BackgroundTask {
  /**
   * Has the system call `runTask` periodically. Call it while the bundle loads, because a headless start
   * mounts no view. `runTask` resolves with whether it succeeded.
   */
  registerTask: (runTask: () => Promise<boolean>) => Promise<void>;
}

export const nativeBackgroundTask: BackgroundTask = {
  registerTask: (runTask) => {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
