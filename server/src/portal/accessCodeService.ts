import { ACCESS_CODE_ALPHABET, ACCESS_CODE_LENGTH, ProblemError } from '@dosseh/domain';
import { randomInt } from 'node:crypto';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { runOfficeTransaction } from '../records/officeTransaction';
import { requireReadableRecord } from '../records/readService';
import { requireSubscription } from '../records/writeService';
import { replaceAccessCode } from './accessCodeStaging';
import { hashAccessCode } from './portalSessionService';

function generateAccessCode(): string {
  return Array.from({ length: ACCESS_CODE_LENGTH }, () =>
    ACCESS_CODE_ALPHABET.charAt(randomInt(ACCESS_CODE_ALPHABET.length)),
  ).join('');
}

export function issueAccessCode(
  context: ServerContext,
  { office, member }: Membership,
  clientId: string,
): Promise<string> {
  return runOfficeTransaction(context, office.officeId, async (transaction) => {
    requireSubscription(transaction);
    const { mobile, deletedAt } = await requireReadableRecord(
      transaction.loader,
      member,
      'clients',
      clientId,
    );
    if (deletedAt !== null) throw new ProblemError(404, 'not_found');
    if (mobile === '') throw new ProblemError(409, 'client_mobile_required');
    const accessCode = generateAccessCode();
    await replaceAccessCode(
      transaction,
      member.uid,
      clientId,
      await hashAccessCode(context, { mobile, accessCode }),
    );
    return accessCode;
  });
}

/** Works after the subscription has expired. */
export function revokeAccessCode(
  context: ServerContext,
  { office, member }: Membership,
  clientId: string,
): Promise<void> {
  return runOfficeTransaction(context, office.officeId, async (transaction) => {
    const { portalEnabled } = await requireReadableRecord(transaction.loader, member, 'clients', clientId);
    if (portalEnabled) await replaceAccessCode(transaction, member.uid, clientId, null);
  });
}
