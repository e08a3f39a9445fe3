import axios, { type AxiosAdapter } from 'axios';
import type { PrintFontName, PrintFonts } from '../../../src/services/native/printFonts';

/** Reads the fonts from the dev server, because neither Jest nor a browser has the app's asset files. */
export class FakePrintFonts implements PrintFonts {
  /** `httpAdapter` must ignore the fake device's airplane mode. */
  constructor(
    private readonly apiUrl: string,
    private readonly httpAdapter: AxiosAdapter,
  ) {}

  readFont = async (name: PrintFontName): Promise<string> =>
    (await axios.get<string>(`${this.apiUrl}/dev/fonts/${name}`, { adapter: this.httpAdapter })).data;
}
