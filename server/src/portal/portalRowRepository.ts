import { PORTAL_ROW_SCHEMAS, type Fields, type PortalResource, type PortalRow } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';
import { decodeRows } from '../records/recordRepository';

/** The portal's own queries, which never select a private column. */
export interface PortalRowRepository {
  /** Returns the undeleted rows whose `field` is one of `ids`, newest first. */
  listRows: <Name extends PortalResource>(
    officeId: string,
    resource: Name,
    field: 'id' | 'clientId' | 'caseId',
    ids: readonly string[],
  ) => Promise<PortalRow<Name>[]>;
}

export function listPortalColumns(resource: PortalResource): string[] {
  return Object.keys(PORTAL_ROW_SCHEMAS[resource].shape);
}

export function createPortalRowRepository(sql: SqlClient): PortalRowRepository {
  return {
    listRows: async (officeId, resource, field, ids) => {
      if (ids.length === 0) return [];
      const rows = await sql.selectRows<Fields>(
        'SELECT ?? FROM ?? WHERE officeId = ? AND ?? IN (?) AND deletedAt IS NULL ORDER BY createdAt DESC, id',
        [listPortalColumns(resource), resource, officeId, field, ids],
      );
      return decodeRows(PORTAL_ROW_SCHEMAS[resource], rows);
    },
  };
}
