import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

/** Runs the Expo CLI with `settings` and no others. Rejects with an error that has `stderr`. */
export function runExpo(args, settings = {}, cwd = '.') {
  const { PATH, HOME } = process.env;
  const env = { PATH, HOME, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  return promisify(execFile)(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], { cwd, env });
}

/** Returns a temporary directory in which prebuild can run without changing the repository. */
export function copyExpoProject() {
  const directory = mkdtempSync(join(tmpdir(), 'dosseh-prebuild-'));
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'assets/images'])
    cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  return directory;
}
