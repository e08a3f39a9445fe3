import { RESOURCE_NAMES, type Fields, type ResourceName } from '@dosseh/domain';
import type { ChangeLogRepository } from '../../../server/src/records/changeLogRepository';
import type {
  RecordQuery,
  RecordRepository,
  StoredRecord,
  StoredRecordOf,
  VersionRange,
} from '../../../server/src/records/recordRepository';
import type { RemovalRepository } from '../../../server/src/records/removalRepository';
import type { MemoryTables, Synchronous } from './memoryTables';

function selectRange<Row extends { version: number }>(rows: Row[], { after, through }: VersionRange): Row[] {
  return rows
    .filter(({ version }) => version > after && version <= through)
    .sort((first, second) => first.version - second.version);
}

export function createRecordRepository({ records }: MemoryTables): Synchronous<RecordRepository> {
  function listStoredRecords(where: { officeId: string; resource: ResourceName }): StoredRecord[] {
    return records.listRows(where).map(({ officeId, resource, ...record }) => record);
  }

  function listRecords(
    officeId: string,
    resource: ResourceName,
    { where = {}, whereContains = {}, whereMatches = {}, afterId = '', limit }: RecordQuery = {},
  ): StoredRecordOf<ResourceName>[] {
    return listStoredRecords({ officeId, resource })
      .filter((record) => record.id > afterId)
      .filter((record) =>
        Object.entries(where).every(([field, values]) => [values].flat().includes(String(record[field]))),
      )
      .filter((record) =>
        Object.entries(whereContains).every(([field, element]) => [record[field]].flat().includes(element)),
      )
      .filter((record) =>
        Object.entries(whereMatches).every(([field, pattern]) =>
          new RegExp(pattern).test(String(record[field])),
        ),
      )
      .sort((first, second) => (first.id < second.id ? -1 : 1))
      .slice(0, limit) as StoredRecordOf<ResourceName>[];
  }

  return {
    listRecords,
    listPartialRecords: (officeId, resource, columns, query) =>
      listRecords(officeId, resource, query).map((record) => {
        const fields: Fields = Object.fromEntries(columns.map((column) => [column, record[column]]));
        return fields as typeof record;
      }),
    listChangedResources: (officeId, afterVersion) =>
      RESOURCE_NAMES.filter((resource) =>
        listStoredRecords({ officeId, resource }).some(({ version }) => version > afterVersion),
      ),
    listChangedRecords: (officeId, resource, range) =>
      selectRange(listStoredRecords({ officeId, resource }), range).map(
        ({ version, fieldTimestamps, ...record }) => record,
      ),
    saveRecords: (officeId, resource, rows) =>
      rows.forEach((row) => records.saveRow({ ...row, officeId, resource })),
  };
}

export function createChangeLogRepository({ changeLog }: MemoryTables): Synchronous<ChangeLogRepository> {
  return {
    listLoggedChangeIds: (officeId, changeIds) =>
      changeIds.filter((changeId) => changeLog.findRow({ officeId, changeId })),
    listEntries: (officeId, recordIds) =>
      selectRange(changeLog.listRows({ officeId }), { after: 0, through: Infinity })
        .filter(({ recordId }) => recordIds.includes(recordId))
        .map(({ officeId, ...entry }) => entry),
    insertEntries: (officeId, entries) =>
      entries.forEach((entry) => changeLog.saveRow({ ...entry, officeId })),
  };
}

export function createRemovalRepository({ removals }: MemoryTables): Synchronous<RemovalRepository> {
  return {
    listRemovals: (officeId, uid, range) =>
      selectRange(removals.listRows({ officeId }), range)
        .filter((removal) => removal.uid === null || removal.uid === uid)
        .map(({ resource, id }) => ({ resource, id })),
    insertRemovals: (officeId, rows) => rows.forEach((row) => removals.saveRow({ ...row, officeId })),
  };
}
