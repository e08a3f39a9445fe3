import type { FilePickerOptions, PickedFile, Pickers } from '../../../src/services/native/pickers';
import type { FakeFile, FakeTemporaryFiles } from './FakeTemporaryFiles';

export class FakePickers implements Pickers {
  /** Runs when no selection is queued. By default the user cancels; the preview opens the browser's dialog. */
  askForFiles: (options: FilePickerOptions) => Promise<FakeFile[]> = () => Promise.resolve([]);
  private readonly selections: FakeFile[][] = [];

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  /** Sets what the user selects the next time that either picker opens. */
  queueFiles(files: FakeFile[]): void {
    this.selections.push(files);
  }

  async pickFiles(options: FilePickerOptions): Promise<PickedFile[]> {
    const files = this.selections.shift() ?? (await this.askForFiles(options));
    return files.map(({ name, bytes, mimeType = '' }) => ({
      uri: this.temporaryFiles.writeFile(name, bytes),
      name,
      mimeType,
      byteCount: bytes.length,
    }));
  }

  /** Like the picker of older Android versions, it does not enforce `maxCount`. */
  async pickPhotos(maxCount: number): Promise<string[]> {
    const files = await this.pickFiles({ mimeTypes: ['image/*'], allowsMultiple: maxCount > 1 });
    return files.map(({ uri }) => uri);
  }
}
