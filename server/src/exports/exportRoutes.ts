import { MIME_TYPES, toCairoDate, type Clock } from '@dosseh/domain';
import { OWNER_ONLY } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { limitHeavyRequests } from '../limits/heavyRequests';
import { runSpreadsheetJob } from '../spreadsheets/jobQueue';
import { prepareExport, writeArchive } from './exportService';

function formatExportName(clock: Clock, extension: string): string {
  return `dosseh-${toCairoDate(clock.getTime())}.${extension}`;
}

/** Neither route checks the subscription: an office can always leave with its data. */
export const EXPORT_ROUTES: Route[] = [
  defineRoute({
    method: 'get',
    path: '/exports/workbook',
    summary: "Download all of the office's records as a workbook",
    guard: limitHeavyRequests(OWNER_ONLY),
    successStatus: 200,
    response: MIME_TYPES.xlsx,
    handle: async (context, { caller, response }) => {
      const { workbook } = await runSpreadsheetJob(() => prepareExport(context, caller.office.officeId));
      response.attachment(formatExportName(context.clock, 'xlsx')).send(workbook);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/exports/archive',
    summary: 'Download the workbook and every document as a zip',
    guard: limitHeavyRequests(OWNER_ONLY),
    successStatus: 200,
    response: 'application/zip',
    handle: async (context, { caller, response }) => {
      const officeExport = await runSpreadsheetJob(() => prepareExport(context, caller.office.officeId));
      await writeArchive(context, officeExport, response.attachment(formatExportName(context.clock, 'zip')));
    },
  }),
];
