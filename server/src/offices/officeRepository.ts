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
  /** The total size of the documents, those in the trash included. */
  storedByteCount: number;
}

export interface OfficeSummary extends Pick<Office, 'officeId' | 'name' | 'subscriptionUntil'> {
  ownerMobile: string;
}

export interface OfficeRepository {
  findOffice: (officeId: string) => Promise<Office | undefined>;
  /** Locks the office's row until the transaction ends. */
  lockOffice: (officeId: string) => Promise<Office | undefined>;
  saveOffice: (office: Office) => Promise<void>;
  /** Returns every office, earliest `subscriptionUntil` first. */
  listSummaries: () => Promise<OfficeSummary[]>;
  /** Also deletes every row that belongs to the office. Its users remain, without an office. */
  deleteOffice: (officeId: string) => Promise<void>;
}

export function createOfficeRepository(sql: SqlClient): OfficeRepository {
  return {
    findOffice: (officeId) => sql.selectRow('SELECT * FROM offices WHERE officeId = ?', [officeId]),
    lockOffice: (officeId) =>
      sql.selectRow('SELECT * FROM offices WHERE officeId = ? FOR UPDATE', [officeId]),
    saveOffice: (office) => sql.upsertRows('offices', [office]),
    listSummaries: () =>
      sql.selectRows(
        `SELECT offices.officeId, offices.name, offices.subscriptionUntil, members.mobile AS ownerMobile
         FROM offices JOIN members ON members.officeId = offices.officeId AND members.role = 'owner'
         ORDER BY offices.subscriptionUntil`,
      ),
    deleteOffice: async (officeId) => {
      await sql.runStatement('DELETE FROM offices WHERE officeId = ?', [officeId]);
    },
  };
}
