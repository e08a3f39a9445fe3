import type { ComponentType } from 'react';
import type { Camera } from './native/camera';
import type { FileSharing } from './native/fileSharing';
import type { FileTransfer } from './native/fileTransfer';
import type { Images } from './native/images';
import type { PdfViewProps } from './native/PdfView';
import type { Pickers } from './native/pickers';
import type { Printer } from './native/printer';
import type { TemporaryFiles } from './native/temporaryFiles';

/** The part of `AppServices` that produces and consumes temporary files. */
export interface FileServices {
  camera: Camera;
  fileSharing: FileSharing;
  fileTransfer: FileTransfer;
  images: Images;
  pickers: Pickers;
  printer: Printer;
  temporaryFiles: TemporaryFiles;
  PdfView: ComponentType<PdfViewProps>;
}
