import { canManageOffice, canReadCase, hasFlag, ProblemError, type RecordKey } from '@dosseh/domain';
import { documentTransferRule } from '../documents/documentWriteRules';
import type { WriteRule } from '../records/writeRules';
import { writeServerEdit } from '../records/changeStaging';

function haveSameUids(first: readonly string[], second: readonly string[]): boolean {
  return first.every((uid) => second.includes(uid)) && second.every((uid) => first.includes(uid));
}

/** Only the owner reassigns a case, and the lawyers' devices then gain or drop it with its children. */
const assignmentRule: WriteRule<'cases'> = {
  prepareFields({ author, previous }, { assignedUids }) {
    if (previous === undefined) {
      const uids = assignedUids ?? [];
      return canReadCase(author, { assignedUids: uids }) ? {} : { assignedUids: [...uids, author.uid] };
    }
    if (assignedUids && !canManageOffice(author) && !haveSameUids(assignedUids, previous.assignedUids)) {
      throw new ProblemError(409, 'owner_required');
    }
    return {};
  },

  async applyEffects({ transaction, id, previous }, current) {
    if (previous === undefined || haveSameUids(previous.assignedUids, current.assignedUids)) return;
    const key: RecordKey = { resource: 'cases', id };
    for (const member of await transaction.listMembers()) {
      if (canReadCase(member, previous) && !canReadCase(member, current))
        transaction.stageRemoval(key, member.uid);
    }
    transaction.reassignedCaseIds.push(id);
  },
};

/** Sharing fees needs the fee permission, and does not carry over to another client. */
const feeSharingRule: WriteRule<'cases'> = {
  prepareFields({ author, previous }, { feesShared }) {
    const isChanged = feesShared !== undefined && feesShared !== (previous?.feesShared ?? false);
    if (isChanged && !hasFlag(author, 'canSeeFees')) throw new ProblemError(409, 'fee_permission_required');
    return {};
  },

  async applyEffects({ transaction, author, id, previous }, current) {
    if (previous === undefined || previous.clientId === current.clientId) return;
    await writeServerEdit(transaction, author.uid, { resource: 'cases', id, fields: { feesShared: false } });
  },
};

export const CASE_WRITE_RULES: WriteRule<'cases'>[] = [assignmentRule, feeSharingRule, documentTransferRule];
