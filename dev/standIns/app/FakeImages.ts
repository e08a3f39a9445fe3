import type { Images, JpegOptions } from '../../../src/services/native/images';
import type { FakeTemporaryFiles } from './FakeTemporaryFiles';

export class FakeImages implements Images {
  /** By default the bytes stay as they are. The preview converts them on a canvas. */
  convertImage: (bytes: Uint8Array, options: JpegOptions) => Promise<Uint8Array> = (bytes) =>
    Promise.resolve(bytes);

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  async encodeJpeg(uri: string, options: JpegOptions): Promise<string> {
    const bytes = await this.convertImage(this.temporaryFiles.getFile(uri).bytes, options);
    return this.temporaryFiles.writeFile('image.jpeg', bytes);
  }
}
