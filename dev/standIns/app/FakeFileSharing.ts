import type { FileSharing } from '../../../src/services/native/fileSharing';
import type { FakeFile, FakeTemporaryFiles } from './FakeTemporaryFiles';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: FakeFile[] = [];
  onShare: ((uri: string, name: string) => void) | undefined;

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  shareFile(uri: string, mimeType: string): Promise<void> {
    const file = this.temporaryFiles.getFile(uri);
    this.sharedFiles.push({ ...file, mimeType });
    this.onShare?.(uri, file.name);
    return Promise.resolve();
  }
}
