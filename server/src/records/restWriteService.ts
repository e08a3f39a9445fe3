import { ProblemError, type AnyRecord, type Change } from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { writeHearingChange } from '../hearings/hearingService';
import { runOfficeTransaction } from './officeTransaction';
import { requireReadableRecord, toPublicRecord } from './readService';
import { preloadChanges, validateChange, writeChange } from './writeService';

/** Applies the change of one REST request and returns the merged record. A replay changes nothing. */
export function writeRecord(
  context: ServerContext,
  { office, member }: Membership,
  uncheckedChange: Change,
  { mustExist }: { mustExist: boolean },
): Promise<AnyRecord> {
  const change = validateChange(uncheckedChange);
  return runOfficeTransaction(context, office.officeId, async (transaction) => {
    const appliedChangeIds = await preloadChanges(transaction, [change]);
    if (mustExist && transaction.loader.getRecord(change.resource, change.id) === undefined) {
      throw new ProblemError(404, 'not_found');
    }
    if (!appliedChangeIds.has(change.changeId)) {
      await (change.resource === 'hearings' ? writeHearingChange : writeChange)(transaction, member, change);
    }
    return toPublicRecord(
      await requireReadableRecord(transaction.loader, member, change.resource, change.id),
    );
  });
}
