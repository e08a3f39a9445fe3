import { MINUTE_MS } from '@dosseh/domain';
import { open } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../command';
import type { ServerContext } from '../context';
import { commitOfficeTransaction } from '../records/officeTransaction';
import { recordRevocationSchema } from './recordRevocation';
import {
  repeatRecordRevocation,
  REQUEST_ACTIONS,
  type RequestIds,
  type RevocationAction,
} from './revocationActions';

/** Allows for a difference between the clocks of the backup's host and the instances. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const optionalId = z
  .string()
  .nullish()
  .transform((id) => id ?? '');
const idsSchema = z.object({
  officeId: optionalId,
  uid: optionalId,
  sessionId: optionalId,
  targetId: optionalId,
});

const logLineSchema = z.object({
  time: z.number(),
  msg: z.string(),
  req: z.object({ method: z.string() }).optional(),
  res: idsSchema.extend({ statusCode: z.number(), route: z.string().optional() }).optional(),
  revocation: idsSchema.extend(recordRevocationSchema.shape).optional(),
});

export interface Revocation {
  time: number;
  ids: RequestIds;
  action: RevocationAction;
}

export interface RevocationLog {
  firstTime: number;
  lastTime: number;
  /** Oldest first. */
  revocations: Revocation[];
}

/** Returns undefined for npm's banner, a crash's stack trace, or a line that a crash cut short. */
function parseLogLine(text: string): z.infer<typeof logLineSchema> | undefined {
  try {
    return logLineSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

function toRevocation({
  time,
  msg,
  req,
  res,
  revocation,
}: z.infer<typeof logLineSchema>): Revocation | undefined {
  if (revocation !== undefined) {
    const action: RevocationAction = {
      changeOffice: (transaction) => repeatRecordRevocation(transaction, revocation),
    };
    return { time, ids: revocation, action };
  }
  const route = `${req?.method} ${res?.route}`;
  const action = REQUEST_ACTIONS[route];
  if (action === undefined || !res?.sessionId) return undefined;
  if (res.statusCode >= 400 && res.statusCode < 500) return undefined;
  // An aborted request is logged with its route's success status, whether or not it was later refused.
  if (msg === 'request completed') return { time, ids: res, action };
  return {
    time,
    ids: res,
    action: { followUp: `NOT REPEATED: ${route} was interrupted, and may have taken effect` },
  };
}

/** Finds the revocations after the timestamp `since` in the standard output of the server's instances. */
export async function readRevocationLog(logPaths: readonly string[], since: number): Promise<RevocationLog> {
  const log: RevocationLog = { firstTime: Infinity, lastTime: -Infinity, revocations: [] };
  for (const logPath of logPaths) {
    const file = await open(logPath).catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot read the log ${logPath}: ${error.code}`);
    });
    let lineCount = 0;
    for await (const text of file.readLines()) {
      const line = parseLogLine(text);
      if (line === undefined) continue;
      lineCount += 1;
      log.firstTime = Math.min(log.firstTime, line.time);
      log.lastTime = Math.max(log.lastTime, line.time);
      const revocation = line.time > since - CLOCK_TOLERANCE_MS ? toRevocation(line) : undefined;
      if (revocation !== undefined) log.revocations.push(revocation);
    }
    if (lineCount === 0) throw new OperatorError(`${logPath} holds none of the server's JSON log lines`);
  }
  log.revocations.sort((first, second) => first.time - second.time);
  return log;
}

export async function repeatRevocations(
  context: Pick<ServerContext, 'database' | 'clock'>,
  revocations: readonly Revocation[],
): Promise<void> {
  for (const { ids, action } of revocations) {
    const { changeAccount, changeOffice } = action;
    await changeAccount?.(context.database, ids);
    if (changeOffice && (await context.database.offices.findOffice(ids.officeId)))
      await commitOfficeTransaction(context, ids.officeId, (transaction) => changeOffice(transaction, ids));
  }
}
