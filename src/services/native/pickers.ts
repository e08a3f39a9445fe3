import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

export interface PickedFile {
  /** A temporary copy, which the caller deletes. */
  uri: string;
  name: string;
  /** What the system derives from the name, or the empty string. */
  mimeType: string;
  byteCount: number;
}

export interface FilePickerOptions {
  mimeTypes: readonly string[];
  allowsMultiple: boolean;
}

/** The system's pickers, which need no permission. Each resolves with an empty array when the user cancels. */
export interface Pickers {
  pickFiles: (options: FilePickerOptions) => Promise<PickedFile[]>;
  /** Resolves with the URIs of temporary copies, in the order of selection. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
}

const IOS_DISMISSAL_DURATION_MS = 700;

/**
 * An iOS picker can resolve during its closing animation, whose end has no event. A modal that closes under it
 * would stay presented, empty, and block every touch.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

export const nativePickers: Pickers = {
  pickFiles: async ({ mimeTypes, allowsMultiple }) => {
    const options = { type: [...mimeTypes], multiple: allowsMultiple, copyToCacheDirectory: true };
    const { assets } = await getDocumentAsync(options);
    await waitForDismissal();
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? '',
      byteCount: new File(uri).size,
    }));
  },
  pickPhotos: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // At full quality the picker copies each file without decoding it.
      quality: 1,
    });
    await waitForDismissal();
    return (assets ?? []).map(({ uri }) => uri);
  },
};
