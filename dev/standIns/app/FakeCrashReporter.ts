import type { CrashReporter } from '../../../src/services/native/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];

  constructor(private readonly onError?: (error: Error) => void) {}

  recordError(error: Error): void {
    this.errors.push(error);
    this.onError?.(error);
  }
}
