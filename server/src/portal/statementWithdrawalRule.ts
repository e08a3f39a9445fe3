import { writeServerEdit } from '../records/changeStaging';
import type { WriteRule } from '../records/writeRules';

/**
 * A fee document under no case may cover any of the client's cases. Once a case is moved or deleted, its
 * `feesShared` no longer guards such a document, so the document's sharing ends.
 */
export const statementWithdrawalRule: WriteRule<'cases'> = {
  async applyEffects({ transaction, author, previous }, { clientId, deletedAt }) {
    if (previous?.deletedAt !== null || (previous.clientId === clientId && deletedAt === null)) return;
    const documents = await transaction.listRecordsByField('documents', 'clientId', previous.clientId);
    for (const { id, caseId, containsFees, sharedWithClient } of documents) {
      if (caseId !== null || !containsFees || !sharedWithClient) continue;
      await writeServerEdit(transaction, author.uid, {
        resource: 'documents',
        id,
        fields: { sharedWithClient: false },
      });
    }
  },
};
