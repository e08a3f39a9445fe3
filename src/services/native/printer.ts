import { printAsync, printToFileAsync } from 'expo-print';

const A4_PORTRAIT = { width: 595, height: 842 };
const A4_LANDSCAPE = { width: 842, height: 595 };

export interface PrintSource {
  /** Images and fonts must be inlined. Scripts do not run on Android. */
  html: string;
  /** In points, for iOS. Android takes the margins from the CSS `@page` rule. */
  margins?: Record<'top' | 'right' | 'bottom' | 'left', number>;
  isLandscape?: boolean;
}

export interface Printer {
  /** Resolves with the URI of a temporary A4 PDF. */
  createPdf: (source: PrintSource) => Promise<string>;
  /** Opens the system's print dialog for a PDF. Android reads the file after this has resolved. */
  printFile: (uri: string) => Promise<void>;
}

export const nativePrinter: Printer = {
  createPdf: async ({ html, margins, isLandscape }) => {
    const pageSize = isLandscape ? A4_LANDSCAPE : A4_PORTRAIT;
    // Without `textZoom`, Android scales the text by the phone's font size.
    return (await printToFileAsync({ html, margins, textZoom: 100, ...pageSize })).uri;
  },
  printFile: async (uri) => {
    try {
      await printAsync({ uri });
    } catch (error) {
      const isCancelled = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCancelled) throw error;
    }
  },
};
