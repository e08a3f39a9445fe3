import { writeServerEdit } from '../records/changeStaging';
import type { OfficeTransaction } from '../records/officeTransaction';
import type { WriteRule } from '../records/writeRules';

/** Ends the client's sessions and stores `codeHash`. Null leaves the client without a code. */
export async function replaceAccessCode(
  transaction: OfficeTransaction,
  uid: string,
  clientId: string,
  codeHash: string | null,
): Promise<void> {
  const { portalAccess } = transaction.repositories;
  const client = { officeId: transaction.office.officeId, clientId };
  await portalAccess.deleteCode(client);
  if (codeHash !== null) await portalAccess.insertCode({ ...client, codeHash });
  const fields = { portalEnabled: codeHash !== null };
  await writeServerEdit(transaction, uid, { resource: 'clients', id: clientId, fields });
  transaction.commitCallbacks.push(({ liveUpdates }) => liveUpdates.disconnectClient(client));
}

/** A code ends when its client is deleted or gets another mobile number. Undoing that does not restore it. */
export const codeRevocationRule: WriteRule<'clients'> = {
  async applyEffects({ transaction, author, id, previous }, { portalEnabled, mobile, deletedAt }) {
    if (portalEnabled && (deletedAt !== null || mobile !== previous?.mobile))
      await replaceAccessCode(transaction, author.uid, id, null);
  },
};
