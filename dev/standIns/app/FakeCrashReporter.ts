import type { CrashReporter } from '../../../src/services/native/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];
  uid = '';
  /** Stands in for the runtime's promise rejection tracker. */
  handleUnhandledRejection: ((reason: unknown) => void) | undefined;
  private mapError: ((error: unknown) => Error) | undefined;

  constructor(private readonly onError?: (error: Error) => void) {}

  recordError(error: Error): void {
    this.errors.push(error);
    this.onError?.(error);
  }

  setUid(uid: string): Promise<void> {
    this.uid = uid;
    return Promise.resolve();
  }

  mapUncaughtErrors(mapError: (error: unknown) => Error): void {
    this.mapError = mapError;
  }

  watchUnhandledRejections(listener: (reason: unknown) => void): void {
    this.handleUnhandledRejection = listener;
  }

  /** Stands in for the runtime's global error handler. */
  handleUncaughtError(error: Error): void {
    this.recordError(this.mapError?.(error) ?? error);
  }
}
