import type { SqlClient } from '../database/sqlClient';

export interface AttemptCounter {
  counterKey: string;
  attemptCount: number;
  expiresAt: number;
}

export interface AttemptRepository {
  /** Locks the counter until the transaction ends. A counter that did not exist is returned expired. */
  lockCounter: (counterKey: string) => Promise<AttemptCounter>;
  updateCounter: (counter: AttemptCounter) => Promise<void>;
  deleteCounter: (counterKey: string) => Promise<void>;
}

export function createAttemptRepository(sql: SqlClient): AttemptRepository {
  return {
    lockCounter: async (counterKey) => {
      const newCounter = { counterKey, attemptCount: 0, expiresAt: 0 };
      await sql.insertRows(
        'attemptCounters',
        [newCounter],
        'ON DUPLICATE KEY UPDATE counterKey = counterKey',
      );
      const counter = await sql.selectRow<AttemptCounter>(
        'SELECT * FROM attemptCounters WHERE counterKey = ? FOR UPDATE',
        [counterKey],
      );
      return counter ?? newCounter;
    },
    updateCounter: async ({ counterKey, attemptCount, expiresAt }) => {
      await sql.runStatement(
        'UPDATE attemptCounters SET attemptCount = ?, expiresAt = ? WHERE counterKey = ?',
        [attemptCount, expiresAt, counterKey],
      );
    },
    deleteCounter: async (counterKey) => {
      await sql.runStatement('DELETE FROM attemptCounters WHERE counterKey = ?', [counterKey]);
    },
  };
}
