// Gradle and Xcode bundle a release with `expo export:embed`, which evaluates the app config in their own
// environment. A check at prebuild alone would therefore miss a setting that Xcode does not see.
import type { ConfigPlugin } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

const OPERATOR_SETTINGS = ['OPERATOR_NAME', 'OPERATOR_CONTACT'];

/** Prebuild copies the file that `setting` names to `nativePath`. */
const GOOGLE_SERVICES_FILES = [
  { platform: 'android', setting: 'GOOGLE_SERVICES_JSON', nativePath: 'android/app/google-services.json' },
  { platform: 'ios', setting: 'GOOGLE_SERVICES_PLIST', nativePath: 'ios/Dosseh/GoogleService-Info.plist' },
];

function listReleaseErrors(platform: unknown): string[] {
  const errors: string[] = [];
  if (!/^https:\/\/\S+$/.test(String(process.env.API_URL)))
    errors.push("API_URL must be the server's https:// address.");
  for (const setting of OPERATOR_SETTINGS) {
    if (!process.env[setting]) errors.push(`${setting} is required, because the privacy terms show it.`);
  }
  for (const file of GOOGLE_SERVICES_FILES) {
    if (file.platform === platform && !existsSync(file.nativePath))
      errors.push(`${file.nativePath} is missing. Set ${file.setting} and run "npx expo prebuild --clean".`);
  }
  return errors;
}

/** Fails a native release build whose app would crash at start or name no operator. */
const withReleaseCheck: ConfigPlugin = (config) => {
  const { positionals, values } = parseArgs({ options: { platform: { type: 'string' } }, strict: false });
  const isNativeRelease = positionals.includes('export:embed') && process.env.NODE_ENV === 'production';
  const errors = isNativeRelease ? listReleaseErrors(values.platform) : [];
  if (errors.length > 0)
    throw new Error(['The release build lacks settings; see docs/store-builds.md.', ...errors].join('\n- '));
  return config;
};

export default withReleaseCheck;
