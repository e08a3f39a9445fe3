import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import bold from '../../../assets/fonts/Amiri-Bold.ttf';
import regular from '../../../assets/fonts/Amiri-Regular.ttf';

const FONT_ASSETS = { 'Amiri-Regular': regular, 'Amiri-Bold': bold };

export type PrintFontName = keyof typeof FONT_ASSETS;

/** The web view that prints cannot load the app's assets, so a page carries its fonts inline. */
export interface PrintFonts {
  /** Resolves with the TrueType file in base64. */
  readFont: (name: PrintFontName) => Promise<string>;
}

export const nativePrintFonts: PrintFonts = {
  readFont: async (name) => {
    // In a release build this copies the file out of the app's bundle and needs no network.
    const { localUri } = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
    if (localUri === null) throw new Error(`Font asset ${name} has no localUri`);
    return new File(localUri).base64();
  },
};
