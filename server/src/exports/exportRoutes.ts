import { MIME_TYPES, MINUTE_MS, toCairoDate, type Clock } from '@dosseh/domain';
import type { Response } from 'express';
import { OWNER_ONLY } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { limitHeavyRequests } from '../limits/heavyRequests';
import { writeArchive, writeOfficeWorkbook } from './exportService';

/** Destroys the socket of a stalled download, which releases its transaction. Slow queries count as idle too. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

function startDownload(response: Response, clock: Clock, extension: string): Response {
  return response
    .attachment(`dosseh-${toCairoDate(clock.getTime())}.${extension}`)
    .setTimeout(IDLE_TIMEOUT_MS);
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
      await writeOfficeWorkbook(
        context,
        caller.office.officeId,
        startDownload(response, context.clock, 'xlsx'),
      );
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
      await writeArchive(context, caller.office.officeId, startDownload(response, context.clock, 'zip'));
    },
  }),
];
