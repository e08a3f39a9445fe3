import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const KOTLIN_SOURCE =
  '    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)';

/** Android 13 and later then keep no picture of the app, which they may take before the app lock draws its cover. */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'dosseh-recents-screenshot',
      src: mod.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(null\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutRecentsScreenshot;
