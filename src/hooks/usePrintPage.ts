import { createPagePdf, type PagePdf } from '../print/createPagePdf';
import type { PrintPage } from '../print/printPage';
import { renderPdf } from '../services/documents/renderPdf';
import { useServices } from './useAppStores';
import { useFormatter } from './useFormatter';
import { useOffice } from './useOffice';

/** The returned function renders a page to a PDF under the office's letterhead. It needs no network. */
export function usePrintPage(): (page: PrintPage) => Promise<PagePdf> {
  const services = useServices();
  const formatter = useFormatter();
  const { name: officeName, members } = useOffice();
  const owner = members.find(({ role }) => role === 'owner');
  const details = owner
    ? formatter.t('templates.letterheadDetails', {
        name: owner.name,
        mobile: formatter.formatMobile(owner.mobile),
      })
    : '';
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
