import { CodeGenerator, withAppDelegate, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/** A position in a generated source file: `offset` lines after the start of the line that matches `anchor`. */
interface InsertionPoint {
  withSourceFile: typeof withAppDelegate | typeof withMainActivity;
  anchor: RegExp;
  offset: number;
}

interface Insertion extends InsertionPoint {
  tag: string;
  newSrc: string;
}

const IOS_LAUNCH: InsertionPoint = {
  withSourceFile: withAppDelegate,
  anchor: /let delegate = ReactNativeDelegate\(\)/,
  offset: 0,
};
const ANDROID_LAUNCH: InsertionPoint = {
  withSourceFile: withMainActivity,
  anchor: /super\.onCreate\(null\)/,
  offset: 1,
};

/** Keeps the device copy out of iCloud and computer backups. iOS has no Info.plist key for this. */
const BACKUP_EXCLUSION: Insertion = {
  ...IOS_LAUNCH,
  tag: 'dosseh-backup-exclusion',
  // `try?`, because the app must start either way: the files are encrypted under a key that no other device gets.
  newSrc: `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`,
};

/** iOS stores a snapshot of an app that enters the background, possibly before JavaScript can render a cover. */
const APP_SWITCHER_COVER: Insertion = {
  ...IOS_LAUNCH,
  tag: 'dosseh-app-switcher-cover',
  newSrc: `    let appSwitcherCover = UIView()
    appSwitcherCover.backgroundColor = .systemBackground
    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: nil
    ) { _ in
      guard let window = self.window else { return }
      appSwitcherCover.frame = window.bounds
      window.addSubview(appSwitcherCover)
    }
    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.willEnterForegroundNotification, object: nil, queue: nil
    ) { _ in appSwitcherCover.removeFromSuperview() }`,
};

/** Android 13 and later then keep no picture of the app, which they may take before the app lock draws its cover. */
const NO_RECENTS_SCREENSHOT: Insertion = {
  ...ANDROID_LAUNCH,
  tag: 'dosseh-recents-screenshot',
  newSrc: '    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)',
};

const withInsertion: ConfigPlugin<Insertion> = (config, { withSourceFile, ...options }) =>
  withSourceFile(config, <Mod extends { modResults: { contents: string } }>(mod: Mod): Mod => {
    const { modResults: file } = mod;
    file.contents = CodeGenerator.mergeContents({ ...options, src: file.contents, comment: '//' }).contents;
    return mod;
  });

/** Adds the native code that keeps case data out of the system's backups and snapshots. */
const withDataProtection: ConfigPlugin = (config) =>
  [BACKUP_EXCLUSION, APP_SWITCHER_COVER, NO_RECENTS_SCREENSHOT].reduce(withInsertion, config);

export default withDataProtection;
