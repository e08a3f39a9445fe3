import { z } from 'zod';
import { officeDetailsSchema } from '../accounts';
import { problemSchema } from '../problems';
import { recordTableSchema } from './recordTable';

export const MAX_PUSH_CHANGE_COUNT = 500;
export const MAX_REQUEST_BYTES = 4 * 1024 * 1024;

/** The only socket event. It carries no data and asks the device to pull. */
export const CHANGES_EVENT = 'changes';

/** Each change is validated on its own later, so that one invalid change does not fail the others. */
export const pushRequestSchema = z.object({
  changes: z.array(z.looseObject({ changeId: z.string().max(100) })).max(MAX_PUSH_CHANGE_COUNT),
});

const changeResultSchema = problemSchema.partial({ code: true }).extend({ changeId: z.string() });
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(changeResultSchema) });

/** Removals apply before tables. `resource` is a plain string because a newer server may have more resources. */
export const recordPageSchema = z.object({
  removals: z.array(z.object({ resource: z.string(), id: z.string() })),
  tables: z.array(recordTableSchema),
});
export type RecordPage = z.infer<typeof recordPageSchema>;

const resetReasonSchema = z.enum(['access_changed', 'backup_restored']);
export type ResetReason = z.infer<typeof resetReasonSchema>;

export const pullResponseSchema = recordPageSchema.extend({
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: z.int(),
  /** Set when the request's cursor is obsolete. This page then starts a full replacement of the device's records. */
  reset: resetReasonSchema.nullable(),
  /** Null when the details have not changed since the request's cursor. */
  office: officeDetailsSchema.nullable(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
