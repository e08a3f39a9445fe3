import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking, Share } from 'react-native';

export interface SystemActions {
  /** Rejects when no installed app opens `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  copyText: (text: string) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
  playSuccessHaptic: () => Promise<void>;
}

export const nativeSystemActions: SystemActions = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  copyText: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
};
