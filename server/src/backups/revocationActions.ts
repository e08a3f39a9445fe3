// The log holds no request body, so where the exact change is unknown, an action takes away more access than it did.
import { canBeAssignedCases, canManageOffice } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { hashPassword } from '../auth/passwordService';
import type { Repositories } from '../database/database';
import { deleteInvitation } from '../members/invitationService';
import { endMembership, getOwner, revokeMemberSessions, saveMember } from '../members/membership';
import { replaceAccessCode } from '../portal/accessCodeStaging';
import { writeServerEdit } from '../records/changeStaging';
import type { OfficeTransaction } from '../records/officeTransaction';
import type { RecordRevocation } from './recordRevocation';

/** The ids in a request's log line. One that the line lacks is empty. */
export type RequestIds = Record<'officeId' | 'uid' | 'sessionId' | 'targetId', string>;

export interface RevocationAction {
  changeAccount?: (repositories: Repositories, ids: RequestIds) => Promise<void>;
  changeOffice?: (transaction: OfficeTransaction, ids: RequestIds) => Promise<void>;
  /** What a person must still do. */
  followUp?: string;
}

async function revokePortalCode(transaction: OfficeTransaction, clientId: string): Promise<void> {
  const client = await transaction.loader.loadRecord('clients', clientId);
  if (!client?.portalEnabled) return;
  await replaceAccessCode(transaction, getOwner(await transaction.listMembers()).uid, clientId, null);
}

/** A member whom the backup lacks joined later, through an invitation that is pending again under another id. */
async function withdrawInvitations(transaction: OfficeTransaction): Promise<void> {
  for (const { uid, status } of await transaction.listMembers()) {
    if (status === 'invited') await deleteInvitation(transaction, uid);
  }
}

async function removeMember(transaction: OfficeTransaction, uid: string): Promise<void> {
  const member = await transaction.findMember(uid);
  if (member?.status === 'removed') return;
  if (member?.status !== 'active') return withdrawInvitations(transaction);
  if (!canManageOffice(member)) await endMembership(transaction, member);
  await revokeMemberSessions(transaction, uid);
}

async function clearPermissions(transaction: OfficeTransaction, { targetId }: RequestIds): Promise<void> {
  const member = (await transaction.listMembers()).find(({ uid }) => uid === targetId);
  if (member === undefined) return withdrawInvitations(transaction);
  if (!canManageOffice(member))
    await saveMember(transaction, { ...member, canSeeFees: false, canSeeNotes: false });
}

const PORTAL_CODE_ACTION: RevocationAction = {
  changeOffice: (transaction, { targetId }) => revokePortalCode(transaction, targetId),
};

/** Keyed by the method and the route of a request that takes access away. */
export const REQUEST_ACTIONS: Record<string, RevocationAction> = {
  'POST /auth/logout': {
    changeAccount: async ({ sessions, portalAccess }, { sessionId }) => {
      await sessions.deleteSession(sessionId);
      await portalAccess.deleteSession(sessionId);
    },
  },
  'DELETE /account/sessions/:id': {
    changeAccount: ({ sessions }, { targetId }) => sessions.orderErasure(targetId, 'device_erased'),
  },
  'PUT /account/password': {
    changeAccount: async ({ sessions, users }, { uid, sessionId }) => {
      await sessions.revokeOtherSessions(uid, sessionId, 'password_changed');
      await users.setPasswordHash(uid, await hashPassword(randomUUID()));
    },
    followUp: 'The user must sign in with a WhatsApp code and set a password',
  },
  'DELETE /members/:uid': {
    changeOffice: (transaction, { targetId }) => removeMember(transaction, targetId),
  },
  'PATCH /members/:uid': {
    changeOffice: clearPermissions,
    followUp: "The owner must set a member's role and permissions again",
  },
  'DELETE /clients/:id/portal-code': PORTAL_CODE_ACTION,
  'POST /clients/:id/portal-code': {
    ...PORTAL_CODE_ACTION,
    followUp: "The owner must issue a client's access code again",
  },
  'DELETE /account': {
    changeOffice: (transaction, { uid }) => removeMember(transaction, uid),
    followUp: 'NOT REPEATED: the user must delete their account again',
  },
  'POST /office/transfer': {
    followUp: 'NOT REPEATED: the former owner owns the office, and must transfer it again',
  },
  'DELETE /office': { followUp: 'NOT REPEATED: the owner must delete the office again' },
};

async function restrictCase(transaction: OfficeTransaction, revocation: RecordRevocation): Promise<void> {
  const { id, isUnshared, isClientChanged, assignedUids } = revocation;
  const courtCase = await transaction.loader.loadRecord('cases', id);
  if (courtCase === undefined) return;
  // The case is back with its former client, whose portal would show it.
  if (isClientChanged) await revokePortalCode(transaction, courtCase.clientId);
  if (!isUnshared && assignedUids === undefined) return;

  const members = await transaction.listMembers();
  const ownerUid = getOwner(members).uid;
  const lawyerUids = members.filter(canBeAssignedCases).map(({ uid }) => uid);
  const knownUids = assignedUids?.filter((uid) => lawyerUids.includes(uid));
  const fields = {
    ...(isUnshared && { feesShared: false }),
    ...(knownUids && { assignedUids: knownUids.length > 0 ? knownUids : [ownerUid] }),
  };
  await writeServerEdit(transaction, ownerUid, { resource: 'cases', id, fields });
}

async function unshareDocument(transaction: OfficeTransaction, id: string): Promise<void> {
  if (!(await transaction.loader.loadRecord('documents', id))?.sharedWithClient) return;
  const { uid } = getOwner(await transaction.listMembers());
  await writeServerEdit(transaction, uid, { resource: 'documents', id, fields: { sharedWithClient: false } });
}

export function repeatRecordRevocation(
  transaction: OfficeTransaction,
  revocation: RecordRevocation,
): Promise<void> {
  switch (revocation.resource) {
    case 'clients':
      return revokePortalCode(transaction, revocation.id);
    case 'documents':
      return unshareDocument(transaction, revocation.id);
    case 'cases':
      return restrictCase(transaction, revocation);
  }
}
