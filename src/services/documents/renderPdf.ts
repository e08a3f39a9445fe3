import type { AppServices } from '../appServices';
import type { PrintSource } from '../native/printer';
import { consumeFile } from './plaintextFiles';

/** Renders HTML to an A4 PDF on the phone, and leaves no file behind. */
export async function renderPdf(
  services: Pick<AppServices, 'printer' | 'temporaryFiles'>,
  source: PrintSource,
): Promise<Uint8Array> {
  return consumeFile(services, await services.printer.createPdf(source));
}
