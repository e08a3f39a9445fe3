import axios, { type AxiosAdapter } from 'axios';
import type { Printer, PrintSource } from '../../../src/services/native/printer';
import type { FakeFile, FakeTemporaryFiles } from './FakeTemporaryFiles';

/** Has the development server render each PDF in Chromium. */
export class FakePrinter implements Printer {
  readonly createdPdfs: { html: string; bytes: Uint8Array }[] = [];
  readonly printedFiles: FakeFile[] = [];
  onPrint: ((uri: string) => void) | undefined;

  /** `adapter` must work while the fake device is disconnected, as printing does on a phone. */
  constructor(
    private readonly temporaryFiles: FakeTemporaryFiles,
    private readonly apiUrl: string,
    private readonly adapter: AxiosAdapter,
  ) {}

  renderPdf = async (html: string): Promise<Uint8Array> => {
    const { data } = await axios.post<ArrayBuffer>(`${this.apiUrl}/dev/pdf`, html, {
      adapter: this.adapter,
      headers: { 'Content-Type': 'text/html; charset=utf-8' },
      responseType: 'arraybuffer',
    });
    return new Uint8Array(data);
  };

  async createPdf({ html }: PrintSource): Promise<string> {
    const bytes = await this.renderPdf(html);
    this.createdPdfs.push({ html, bytes });
    return this.temporaryFiles.writeFile('print.pdf', bytes);
  }

  printFile(uri: string): Promise<void> {
    this.printedFiles.push(this.temporaryFiles.getFile(uri));
    this.onPrint?.(uri);
    return Promise.resolve();
  }
}
