import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Starts a TypeScript entry point with `environment` as its only variables. */
export function spawnEntryPoint(path, args, environment) {
  return spawn(process.execPath, ['--import', 'tsx', path, ...args], { env: environment });
}

export async function waitForExit(child) {
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}
