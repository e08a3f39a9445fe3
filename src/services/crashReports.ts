import type { AppServices } from './appServices';

type CrashServices = Pick<AppServices, 'crashReporter'>;

/** Returns an error with only the name and the stack frames of `error`, because a message can hold case data. */
function redactError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

export function reportError({ crashReporter }: CrashServices, error: unknown): void {
  crashReporter.recordError(redactError(error));
}

/** Has uncaught errors and unhandled promise rejections reported, both redacted. */
export function redactUncaughtErrors(services: CrashServices): void {
  services.crashReporter.mapUncaughtErrors(redactError);
  services.crashReporter.watchUnhandledRejections((reason) => reportError(services, reason));
}

/** Labels later reports with `uid`, or with no user when it is null. */
export function setReportedUid(services: CrashServices, uid: string | null): void {
  services.crashReporter.setUid(uid ?? '').catch((error: unknown) => reportError(services, error));
}
