import { isolateLeftToRight, joinValues } from '../i18n/formatter';
import { createPagePdf, type PagePdf } from '../print/createPagePdf';
import type { PrintPage } from '../print/printPage';
import { renderPdf } from '../services/documents/renderPdf';
import { useServices } from './useAppStores';
import { useFormatter } from './useFormatter';
import { useOffice } from './useOffice';
import { useRecord } from './useRecords';

/** The returned function renders a page to a PDF under the office's letterhead. It needs no network. */
export function usePrintPage(): (page: PrintPage) => Promise<PagePdf> {
  const services = useServices();
  const formatter = useFormatter();
  const { id: officeId, name: officeName } = useOffice();
  const { address = '', phone = '' } = useRecord('letterheads', officeId) ?? {};
  const details = joinValues(address, phone && isolateLeftToRight(formatter.formatDigits(phone)));
  return (page) =>
    createPagePdf(
      {
        formatter,
        letterhead: { officeName, details },
        printFonts: services.printFonts,
        renderPdf: (source) => renderPdf(services, source),
      },
      page,
    );
}
