import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { FakeCrashReporter } from '../../dev/standIns/app/FakeCrashReporter';
import { redactUncaughtErrors, reportError } from './crashReports';

const CLIENT_NAME = 'أحمد عبد الله';

function getReportedError(error) {
  const crashReporter = new FakeCrashReporter();
  reportError({ crashReporter }, error);
  expect(crashReporter.errors).toHaveLength(1);
  return crashReporter.errors[0];
}

it.each([
  ['its message', new Error(`Cannot save ${CLIENT_NAME}`)],
  [
    'a line of its message that resembles a stack frame',
    new Error(`Invalid note\n    at ${CLIENT_NAME} (a.js:1:1)`),
  ],
  ['its cause', new Error('Save failed', { cause: new Error(CLIENT_NAME) })],
  ['a property', Object.assign(new Error('Request failed'), { config: { data: CLIENT_NAME } })],
  ['a thrown string', CLIENT_NAME],
])("reports an error without the client's name in %s", (_description, error) => {
  expect(inspect(getReportedError(error), { showHidden: true })).not.toContain(CLIENT_NAME);
});

it("keeps the error's name and stack frames", () => {
  expect(getReportedError(new RangeError(CLIENT_NAME)).stack).toMatch(
    /^RangeError\n\s+at .*crashReports\.test\.ts/,
  );
});

it('reports an unhandled rejection without its message', () => {
  const crashReporter = new FakeCrashReporter();
  redactUncaughtErrors({ crashReporter });
  crashReporter.handleUnhandledRejection(new TypeError(CLIENT_NAME));
  expect(crashReporter.errors.map(({ message }) => message)).toEqual(['TypeError']);
});
