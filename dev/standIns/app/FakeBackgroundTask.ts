import type { BackgroundTask } from '../../../src/services/native/backgroundTask';

/** Runs the registered task only when `runTask` is called. */
export class FakeBackgroundTask implements BackgroundTask {
  runTask = (): Promise<boolean> => Promise.reject(new Error('No background task is registered'));

  registerTask(runTask: () => Promise<boolean>): Promise<void> {
    this.runTask = runTask;
    return Promise.resolve();
  }
}
