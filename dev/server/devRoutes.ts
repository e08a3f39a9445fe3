import { mobileField, parseInput, ProblemError } from '@dosseh/domain';
import { json, Router } from 'express';
import { z } from 'zod';
import type { ServerStandIns } from './devServer';
import { createFontRouter } from './fontRoutes';

const clockChangeSchema = z.object({ advanceMs: z.int() });

export function createDevRouter(
  { whatsApp, clock }: ServerStandIns,
  runMaintenance: () => Promise<void>,
): Router {
  return Router()
    .use(createFontRouter())
    .get('/dev/verification-codes/:mobile', (request, response) => {
      const message = whatsApp.lastMessagesByMobile.get(parseInput(mobileField, request.params.mobile));
      if (message === undefined) throw new ProblemError(404, 'not_found');
      response.json({ code: message.code });
    })
    .post('/dev/clock', json(), async (request, response) => {
      clock.advanceTime(parseInput(clockChangeSchema, request.body).advanceMs);
      await runMaintenance();
      response.json({ now: clock.getTime() });
    });
}
