import { FakeCoreServices } from './FakeCoreServices';
import type { Transports } from './FakeDevice';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeImages } from './FakeImages';
import { FakePickers } from './FakePickers';
import { FakePrinter } from './FakePrinter';
import { FakeTemporaryFiles } from './FakeTemporaryFiles';

/** Adds the stand-ins that handle files. They also run in plain Node, without React Native. */
export class FakeFileServices extends FakeCoreServices {
  readonly temporaryFiles = new FakeTemporaryFiles();
  readonly fileSharing = new FakeFileSharing(this.temporaryFiles);
  readonly fileTransfer = new FakeFileTransfer(this.temporaryFiles, this.httpAdapter);
  readonly images = new FakeImages(this.temporaryFiles);
  readonly pickers = new FakePickers(this.temporaryFiles);
  readonly printer: FakePrinter;

  constructor(apiUrl: string, transports: Transports) {
    super(apiUrl, transports);
    this.printer = new FakePrinter(this.temporaryFiles, apiUrl, transports.httpAdapter);
  }
}
