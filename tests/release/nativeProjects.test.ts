import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { copyExpoProject, runExpo } from './expoProject';

const OPERATOR_SETTINGS = { OPERATOR_NAME: 'الميزان', OPERATOR_CONTACT: 'support@dosseh.example' };
const GOOGLE_SETTINGS = { GOOGLE_SERVICES_JSON: 'google.json', GOOGLE_SERVICES_PLIST: 'google.plist' };

const directory = copyExpoProject();
afterAll(() => rmSync(directory, { recursive: true }));

/** Runs the command with which Gradle and Xcode bundle a release, and returns the settings that its error names. */
async function listMissingSettings(platform, settings) {
  const args = ['export:embed', '--platform', platform, '--dev', 'false', '--bundle-output', 'main.jsbundle'];
  const { stderr } = await runExpo([...args, '--entry-file', 'index.ts'], settings, directory).then(
    () => expect.unreachable('The release build succeeded'),
    (error) => error,
  );
  return [...new Set(stderr.match(/API_URL|OPERATOR_\w+|GOOGLE_SERVICES_\w+/g))];
}

it.each([
  ['android', 'GOOGLE_SERVICES_JSON'],
  ['ios', 'GOOGLE_SERVICES_PLIST'],
])('a release for %s without settings fails and names each one', async (platform, googleSetting) => {
  expect(await listMissingSettings(platform, {})).toEqual([
    'API_URL',
    ...Object.keys(OPERATOR_SETTINGS),
    googleSetting,
  ]);
});

describe('after prebuild with the Google services files', () => {
  const readProjectFile = (path) => readFileSync(join(directory, path), 'utf8');

  beforeAll(async () => {
    writeFileSync(join(directory, 'google.json'), '{}');
    writeFileSync(join(directory, 'google.plist'), '<plist version="1.0"><dict></dict></plist>');
    await runExpo(['prebuild', '--no-install'], GOOGLE_SETTINGS, directory);
  }, 180_000);

  it.each(['android', 'ios'])('a release for %s fails on an API_URL without TLS alone', async (platform) => {
    const settings = { ...OPERATOR_SETTINGS, API_URL: 'http://dosseh.example' };
    expect(await listMissingSettings(platform, settings)).toEqual(['API_URL']);
  });

  it('both projects start Crashlytics', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
    expect(readProjectFile('ios/Dosseh/AppDelegate.swift')).toContain('FirebaseApp.configure()');
  });

  it('the Android app leaves no screenshot in the list of recent apps', () => {
    const mainActivity = readProjectFile('android/app/src/main/java/app/dosseh/MainActivity.kt');
    expect(mainActivity).toContain('setRecentsScreenshotEnabled(false)');
  });

  it('the iOS app covers its window in the app switcher', () => {
    expect(readProjectFile('ios/Dosseh/AppDelegate.swift')).toContain('addSubview(appSwitcherCover)');
  });

  it('the iOS app excludes its files from backups', () => {
    expect(readProjectFile('ios/Dosseh/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });
});
