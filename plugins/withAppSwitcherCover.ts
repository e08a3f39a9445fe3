import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_SOURCE = `    let appSwitcherCover = UIView()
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
    ) { _ in appSwitcherCover.removeFromSuperview() }`;

/** iOS stores a snapshot of an app that enters the background, possibly before JavaScript can render a cover. */
const withAppSwitcherCover: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'dosseh-app-switcher-cover',
      src: mod.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withAppSwitcherCover;
