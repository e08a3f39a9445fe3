import { isErasureCode } from '@dosseh/domain';
import type { FileRepository } from '../../../server/src/files/fileRepository';
import type { ExpiryRepository } from '../../../server/src/cleanup/expiryRepository';
import type { MemoryTable } from './MemoryTable';
import type { MemoryTables, Synchronous } from './memoryTables';

function deleteMatchingRows<Row extends object>(
  table: MemoryTable<Row>,
  isMatch: (row: Row) => boolean,
): void {
  for (const row of table.listRows().filter(isMatch)) table.deleteRows(row);
}

export function createExpiryRepository(tables: MemoryTables): Synchronous<ExpiryRepository> {
  return {
    deleteCodes: (time) => deleteMatchingRows(tables.verificationCodes, (row) => row.expiresAt < time),
    deleteCounters: (time) => deleteMatchingRows(tables.attemptCounters, (row) => row.expiresAt < time),
    deletePortalSessions: (time) => deleteMatchingRows(tables.portalSessions, (row) => row.lastUsedAt < time),
    deleteSessions: (time, erasureTime) =>
      deleteMatchingRows(
        tables.sessions,
        (row) => row.lastUsedAt < (isErasureCode(row.revocationCode) ? erasureTime : time),
      ),
  };
}

export function createFileRepository({
  offices,
  profiles,
  records,
  fileDeletions,
}: MemoryTables): Synchronous<FileRepository> {
  return {
    listOfficeIds: () => offices.listRows().map(({ officeId }) => officeId),
    listProfileUids: () => profiles.listRows().map(({ uid }) => uid),
    listStoragePaths: (officeId) =>
      records.listRows({ officeId, resource: 'documents' }).map(({ storagePath }) => String(storagePath)),
    listPhotoIds: (uid) => profiles.listRows({ uid }).flatMap(({ photoId }) => photoId ?? []),
    scheduleDeletions: (keys, dueAt) => {
      for (const storageKey of keys) {
        const previousDueAt = fileDeletions.findRow({ storageKey })?.dueAt ?? dueAt;
        fileDeletions.saveRow({ storageKey, dueAt: Math.min(dueAt, previousDueAt) });
      }
    },
    listDueKeys: (now) =>
      fileDeletions
        .listRows()
        .filter(({ dueAt }) => dueAt <= now)
        .map(({ storageKey }) => storageKey)
        .sort(),
    unscheduleDeletion: (storageKey) => fileDeletions.deleteRows({ storageKey }),
    isBackupRunning: () => false,
  };
}
