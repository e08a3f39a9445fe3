import type { CalendarDate } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

export interface Office {
  officeId: string;
  name: string;
  subscriptionUntil: CalendarDate;
  createdAt: number;
  /** Changes on a restore from backup, which makes every cursor obsolete. */
  epoch: string;
  /** The last version given to a write in this office. */
  version: number;
  /** The version of the last change to the name, the subscription or a member. */
  detailsVersion: number;
}

export interface OfficeRepository {
  findOffice: (officeId: string) => Promise<Office | undefined>;
  /** Locks the office's row until the transaction ends. */
  lockOffice: (officeId: string) => Promise<Office | undefined>;
  saveOffice: (office: Office) => Promise<void>;
}

export function createOfficeRepository(sql: SqlClient): OfficeRepository {
  return {
    findOffice: (officeId) => sql.selectRow('SELECT * FROM offices WHERE officeId = ?', [officeId]),
    lockOffice: (officeId) =>
      sql.selectRow('SELECT * FROM offices WHERE officeId = ? FOR UPDATE', [officeId]),
    saveOffice: (office) => sql.upsertRows('offices', [office]),
  };
}
