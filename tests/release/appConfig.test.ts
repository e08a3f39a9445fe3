import { formatProfileLink } from '@dosseh/domain';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { runExpo } from './expoProject';

const SETTINGS = { API_URL: 'https://dosseh.example', BUILD_NUMBER: '42', OPERATOR_NAME: 'الميزان' };
const INTROSPECT_COMMAND = ['config', '--type', 'introspect', '--json'];

const config = JSON.parse((await runExpo(INTROSPECT_COMMAND, SETTINGS)).stdout);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const [linkScheme] = formatProfileLink('uid').split(':');

it('hands the settings to the app', () => {
  expect(config.extra).toMatchObject({
    apiUrl: SETTINGS.API_URL,
    operator: { name: SETTINGS.OPERATOR_NAME },
  });
});

it('refuses a BUILD_NUMBER that is not a positive integer', async () => {
  await expect(runExpo(INTROSPECT_COMMAND, { BUILD_NUMBER: '1.2' })).rejects.toMatchObject({
    stderr: expect.stringContaining('BUILD_NUMBER must be a positive integer'),
  });
});

it.each([config.icon, config.android.adaptiveIcon.foregroundImage])('%s has 1024 × 1024 pixels', (path) => {
  const png = readFileSync(path);
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1024,
    height: 1024,
  });
});

describe('iOS', () => {
  const permissionTexts = Object.entries(infoPlist).filter(
    // A build phase of expo-dev-launcher removes its local network key from a release.
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('has its identifiers', () => {
    expect(config.ios.bundleIdentifier).toBe('app.dosseh');
    expect(infoPlist).toMatchObject({ CFBundleDisplayName: 'دوسيه', CFBundleVersion: '42' });
  });

  it('asks, in Arabic, for the camera, photos and Face ID only', () => {
    const arabicText = expect.stringMatching(/^[\p{Script=Arabic}\p{P} ]+$/u);
    expect(Object.fromEntries(permissionTexts)).toEqual({
      NSCameraUsageDescription: arabicText,
      NSFaceIDUsageDescription: arabicText,
      NSPhotoLibraryUsageDescription: arabicText,
    });
  });

  it('has no entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('may run the background task', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
  });

  it('is Arabic and right-to-left in any system language', () => {
    expect(infoPlist).toMatchObject({ CFBundleLocalizations: ['ar'], ExpoLocalization_forcesRTL: true });
  });

  it('opens profile links', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: [linkScheme, 'app.dosseh'] }]);
  });

  it('requires TLS outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android', () => {
  it('has its identifiers', () => {
    expect(config.android).toMatchObject({ package: 'app.dosseh', versionCode: 42 });
  });

  it('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('turns off backup and the transfer of files to another device', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('opens profile links', () => {
    const linkData = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    expect(linkData).toEqual([{ $: { 'android:scheme': linkScheme } }]);
  });

  it('allows no cleartext traffic', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
  });
});
