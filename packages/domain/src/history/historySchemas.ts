import { z } from 'zod';
import { RESOURCE_NAMES } from '../records';

/** The resources that have a history route. */
export const HISTORY_RESOURCES = ['clients', 'cases'] as const;

export interface HistorySubject {
  resource: (typeof HISTORY_RESOURCES)[number];
  id: string;
}

const fieldsSchema = z.record(z.string(), z.unknown());

const fieldChangeSchema = z.object({
  field: z.string(),
  /** The value of `field` that the change carried, with the values of the fields that are entered with it. */
  values: fieldsSchema,
  /** The same fields before the change. Null for a new record and for a value that lost the merge. */
  previousValues: fieldsSchema.nullable(),
  isLost: z.boolean(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const historyEntrySchema = z.object({
  /** The entry's version, which is also the cursor of the entries before it. */
  id: z.string(),
  kind: z.enum(['creation', 'import', 'edit', 'deletion', 'restoration']),
  resource: z.enum(RESOURCE_NAMES),
  recordId: z.string(),
  uid: z.string(),
  /** When the member made the change, which may be long before the server received it. */
  changedAt: z.int(),
  changes: z.array(fieldChangeSchema),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyPageSchema = z.object({
  /** The entry that the server received last comes first. */
  items: z.array(historyEntrySchema),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
