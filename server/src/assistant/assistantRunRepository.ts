import type { AssistantTask } from '@dosseh/domain';
import type { SqlClient } from '../database/sqlClient';

/** All that is stored about a run: never its input or its output. */
export interface AssistantRun {
  officeId: string;
  id: string;
  uid: string;
  task: AssistantTask;
  inputChars: number;
  createdAt: number;
}

export interface AssistantRunRepository {
  insertRun: (run: AssistantRun) => Promise<void>;
}

export function createAssistantRunRepository(sql: SqlClient): AssistantRunRepository {
  return { insertRun: (run) => sql.insertRows('assistantRuns', [run]) };
}
