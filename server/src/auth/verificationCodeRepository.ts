import type { SqlClient } from '../database/sqlClient';

export interface VerificationCode {
  id: string;
  mobile: string;
  codeHash: string;
  /** The provider's id of the WhatsApp message. */
  messageId: string;
  status: 'pending' | 'used' | 'undelivered';
  expiresAt: number;
}

export interface VerificationCodeRepository {
  findCode: (column: 'id' | 'mobile' | 'messageId', value: string) => Promise<VerificationCode | undefined>;
  /** A mobile number has one code at a time. */
  replaceCode: (code: VerificationCode) => Promise<void>;
  /** Returns false when the code was not pending, so that only one of two concurrent calls succeeds. */
  closeCode: (code: VerificationCode, status: 'used' | 'undelivered') => Promise<boolean>;
  deleteCode: (mobile: string) => Promise<void>;
}

export function createVerificationCodeRepository(sql: SqlClient): VerificationCodeRepository {
  return {
    findCode: (column, value) =>
      sql.selectRow('SELECT * FROM verificationCodes WHERE ?? = ?', [column, value]),
    replaceCode: (code) => sql.upsertRows('verificationCodes', [code]),
    closeCode: async ({ mobile, id }, status) => {
      const rowCount = await sql.runStatement(
        "UPDATE verificationCodes SET status = ? WHERE mobile = ? AND id = ? AND status = 'pending'",
        [status, mobile, id],
      );
      return rowCount === 1;
    },
    deleteCode: async (mobile) => {
      await sql.runStatement('DELETE FROM verificationCodes WHERE mobile = ?', [mobile]);
    },
  };
}
