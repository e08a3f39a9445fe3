import { PORTAL_ROW_SCHEMAS } from '@dosseh/domain';
import type { PortalAccessRepository } from '../../../server/src/portal/portalAccessRepository';
import type { PortalRowRepository } from '../../../server/src/portal/portalRowRepository';
import type { ContactRequestRepository } from '../../../server/src/profiles/contactRequestRepository';
import type { ProfileRepository } from '../../../server/src/profiles/profileRepository';
import { selectInboxRows } from './inboxRows';
import type { MemoryTables, Synchronous } from './memoryTables';

function sortNewestFirst<Row extends { id: string; createdAt: number }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1));
}

export function createPortalAccessRepository({
  portalCodes,
  portalSessions,
}: MemoryTables): Synchronous<PortalAccessRepository> {
  return {
    insertCode: (code) => portalCodes.saveRow(code),
    replaceCodeHash: (previousHash, codeHash) =>
      void portalCodes.updateRows({ codeHash: previousHash }, { codeHash }),
    deleteCode: (client) => {
      portalCodes.deleteRows(client);
      portalSessions.deleteRows(client);
    },
    insertSession: (codeHash, id, lastUsedAt) => {
      const code = portalCodes.findRow({ codeHash });
      if (code) portalSessions.saveRow({ officeId: code.officeId, clientId: code.clientId, id, lastUsedAt });
    },
    findSession: (id) => portalSessions.findRow({ id }),
    listSessions: (client) =>
      portalSessions.listRows(client).sort((first, second) => second.lastUsedAt - first.lastUsedAt),
    setLastUsedAt: (id, lastUsedAt) => void portalSessions.updateRows({ id }, { lastUsedAt }),
    deleteSession: (id) => portalSessions.deleteRows({ id }),
  };
}

export function createPortalRowRepository({ records }: MemoryTables): Synchronous<PortalRowRepository> {
  return {
    listRows: (officeId, resource, field, ids) =>
      sortNewestFirst(records.listRows({ officeId, resource, deletedAt: null }))
        .filter((record) => ids.includes(String(record[field])))
        .map((record) => PORTAL_ROW_SCHEMAS[resource].parse(record)),
  };
}

export function createProfileRepository({
  profiles,
  members,
  contactRequests,
}: MemoryTables): Synchronous<ProfileRepository> {
  return {
    findProfile: (uid) => {
      const profile = profiles.findRow({ uid });
      const member = members.findRow({ uid, status: 'active' });
      return profile && member && { ...profile, officeId: member.officeId, role: member.role };
    },
    saveFields: (uid, fields) =>
      profiles.saveRow({ photoId: null, ...profiles.findRow({ uid }), ...fields, uid }),
    savePhotoId: (uid, photoId, initialFields) =>
      profiles.saveRow({ ...initialFields, ...profiles.findRow({ uid }), uid, photoId }),
    deleteProfile: (uid) => {
      profiles.deleteRows({ uid });
      contactRequests.deleteRows({ uid });
    },
  };
}

export function createContactRequestRepository({
  contactRequests,
}: MemoryTables): Synchronous<ContactRequestRepository> {
  return {
    insertRequest: (uid, request) => {
      const isNew = contactRequests.findRow({ uid, id: request.id }) === undefined;
      if (isNew) contactRequests.saveRow({ ...request, uid });
      return isNew;
    },
    listRequests: (uid, inboxWindow) =>
      selectInboxRows(contactRequests.listRows({ uid }), inboxWindow).map(({ uid, ...request }) => request),
    markRead: (uid, ids, readAt) => ids.forEach((id) => contactRequests.updateRows({ uid, id }, { readAt })),
    deleteRequest: (uid, id) => contactRequests.deleteRows({ uid, id }),
  };
}
