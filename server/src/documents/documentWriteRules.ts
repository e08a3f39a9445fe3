import { createFieldProblem } from '@dosseh/domain';
import { writeServerEdit } from '../records/changeStaging';
import type { WriteRule } from '../records/writeRules';

/** `storagePath` is removed from every caller's change, so only an upload can create a document. */
const fileRequiredRule: WriteRule<'documents'> = {
  prepareFields({ previous }, { storagePath }) {
    if (previous === undefined && storagePath === undefined) throw createFieldProblem('file', 'required');
    return {};
  },
};

/**
 * A document under a case belongs to the case's client. A change that names another client was made before its
 * device learned that the case had moved, so it must not share the document with the new client.
 */
const clientRule: WriteRule<'documents'> = {
  prepareFields({ transaction, previous }, { clientId, caseId = previous?.caseId, sharedWithClient }) {
    if (clientId === undefined) return {};
    const courtCase = caseId ? transaction.loader.getRecord('cases', caseId) : undefined;
    if (courtCase === undefined) {
      if (previous && clientId !== previous.clientId) throw createFieldProblem('clientId', 'immutable');
      return {};
    }
    if (clientId === courtCase.clientId) return {};
    return {
      clientId: courtCase.clientId,
      ...(sharedWithClient && { sharedWithClient: previous?.sharedWithClient ?? false }),
    };
  },
};

const internalNotesRule: WriteRule<'documents'> = {
  prepareFields({ previous }, { containsNotes = previous?.containsNotes, sharedWithClient }) {
    return containsNotes && sharedWithClient ? { sharedWithClient: false } : {};
  },
};

/** The purge subtracts the size again. */
const storedByteCountRule: WriteRule<'documents'> = {
  applyEffects({ transaction, previous }, { byteCount }) {
    if (previous === undefined) transaction.office.storedByteCount += byteCount;
  },
};

export const DOCUMENT_WRITE_RULES: WriteRule<'documents'>[] = [
  fileRequiredRule,
  clientRule,
  internalNotesRule,
  storedByteCountRule,
];

/** A case that changes client takes its documents along, deleted ones included, and none stays shared. */
export const documentTransferRule: WriteRule<'cases'> = {
  async applyEffects({ transaction, author, id: caseId, previous }, { clientId }) {
    if (previous === undefined || previous.clientId === clientId) return;
    for (const { id } of await transaction.listRecordsByField('documents', 'caseId', caseId)) {
      const fields = { clientId, sharedWithClient: false };
      await writeServerEdit(transaction, author.uid, { resource: 'documents', id, fields });
    }
  },
};
