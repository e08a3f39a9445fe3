import type { Fields } from '@dosseh/domain';
import type { TrashRepository } from '../../../server/src/trash/trashRepository';
import type { MemoryTables, Synchronous } from './memoryTables';

export function createTrashRepository({
  changeLog,
  deletions,
  notifications,
  records,
  tombstones,
}: MemoryTables): Synchronous<TrashRepository> {
  return {
    saveDeletions: (officeId, rows) => rows.forEach((row) => deletions.saveRow({ ...row, officeId })),
    listDueOfficeIds: (deletedThrough) => {
      const rows = deletions.listRows().filter(({ deletedAt }) => deletedAt <= deletedThrough);
      return [...new Set(rows.map((row) => row.officeId))];
    },
    takeDeletions: (officeId, deletedThrough, limit) => {
      const rows = deletions
        .listRows({ officeId })
        .filter(({ deletedAt }) => deletedAt <= deletedThrough)
        .slice(0, limit);
      for (const row of rows) deletions.deleteRows(row);
      return rows.map(({ resource, id }) => ({ resource, id }));
    },
    deleteRecords: (officeId, resource, ids) =>
      ids.flatMap((id) => {
        const entries = changeLog.listRows({ officeId, resource, recordId: id });
        changeLog.deleteRows({ officeId, resource, recordId: id });
        records.deleteRows({ officeId, resource, id });
        return entries.map(({ recordId, changeId }) => ({ recordId, changeId }));
      }),
    deleteNotifications: (officeId, payloadField, ids) => {
      for (const { uid, id, payload } of notifications.listRows({ officeId })) {
        const fields: Fields = payload;
        if (ids.includes(String(fields[payloadField]))) notifications.deleteRows({ officeId, uid, id });
      }
    },
    listTombstones: (officeId, ids) =>
      tombstones
        .listRows({ officeId })
        .filter(({ id }) => ids.includes(id))
        .map(({ officeId, ...tombstone }) => tombstone),
    saveTombstones: (officeId, rows) => rows.forEach((row) => tombstones.saveRow({ ...row, officeId })),
  };
}
