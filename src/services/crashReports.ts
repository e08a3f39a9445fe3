import type { AppServices } from './appServices';

/** Reports an unexpected error by its name and stack frames alone, because a message can hold case data. */
export function reportError({ crashReporter }: Pick<AppServices, 'crashReporter'>, error: unknown): void {
  const cause = error instanceof Error ? error : new Error();
  const frames = (cause.stack ?? '')
    .replace(cause.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  crashReporter.recordError(
    Object.assign(new Error(cause.name), { name: cause.name, stack: [cause.name, ...frames].join('\n') }),
  );
}
