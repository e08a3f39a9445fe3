import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// `try?`, because the app must start either way: the files are encrypted under a key that no other device gets.
const SWIFT_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Keeps the device copy out of iCloud and computer backups. iOS has no Info.plist key for this. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'dosseh-backup-exclusion',
      src: mod.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withIosBackupExclusion;
