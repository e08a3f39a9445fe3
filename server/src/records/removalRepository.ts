import type { RecordKey } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';
import type { VersionRange } from './recordRepository';

/** An order to drop a record and its descendants from the devices of member `uid`, or of everyone when null. */
export interface Removal extends RecordKey {
  uid: string | null;
  version: number;
}

export interface RemovalRepository {
  listRemovals: (officeId: string, uid: string, range: VersionRange) => Promise<RecordKey[]>;
  insertRemovals: (officeId: string, removals: readonly Removal[]) => Promise<void>;
}

export function createRemovalRepository(sql: SqlClient): RemovalRepository {
  return {
    listRemovals: (officeId, uid, { after, through }) =>
      sql.selectRows(
        `SELECT resource, id FROM removals
         WHERE officeId = ? AND version > ? AND version <= ? AND (uid = ? OR uid IS NULL) ORDER BY version`,
        [officeId, after, through, uid],
      ),
    insertRemovals: (officeId, removals) =>
      sql.insertRows(
        'removals',
        removals.map((removal) => ({ officeId, ...removal })),
      ),
  };
}
