import { shareAsync } from 'expo-sharing';

export interface FileSharing {
  /** Opens the system's share sheet. The receiving app may read the file after this has resolved. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

export const nativeFileSharing: FileSharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
