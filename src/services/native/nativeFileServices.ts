import type { FileServices } from '../fileServices';
import { nativeCamera } from './camera';
import { nativeFileSharing } from './fileSharing';
import { nativeFileTransfer } from './fileTransfer';
import { nativeImages } from './images';
import { NativePdfView } from './PdfView';
import { nativePickers } from './pickers';
import { nativePrinter } from './printer';
import { nativeTemporaryFiles } from './temporaryFiles';

export const NATIVE_FILE_SERVICES: FileServices = {
  camera: nativeCamera,
  fileSharing: nativeFileSharing,
  fileTransfer: nativeFileTransfer,
  images: nativeImages,
  pickers: nativePickers,
  printer: nativePrinter,
  temporaryFiles: nativeTemporaryFiles,
  PdfView: NativePdfView,
};
