import { z } from 'zod';
import { idField } from './fields';
import type { Fields } from './resourceDefinition';
import { RESOURCE_NAMES, type FieldsOf, type ResourceName } from './resources';

export type FieldTimestamps = Record<string, number>;

export const changeSchema = z.object({
  resource: z.enum(RESOURCE_NAMES),
  id: idField,
  changeId: idField,
  fields: z.record(z.string(), z.unknown()),
  fieldTimestamps: z.record(z.string(), z.int().min(0)),
});

/** A write to one record. It creates the record when `id` is new. */
export type Change = z.infer<typeof changeSchema>;

export interface EditOf<Name extends ResourceName> {
  resource: Name;
  id: string;
  fields: Partial<FieldsOf<Name> & { deletedAt: number | null }>;
}

/** A change before it has a `changeId` and timestamps. */
export type Edit = { [Name in ResourceName]: EditOf<Name> }[ResourceName];

export function createChange(
  { resource, id, fields }: Pick<Change, 'resource' | 'id' | 'fields'>,
  changeId: string,
  timestamp: number,
): Change {
  const fieldTimestamps: FieldTimestamps = {};
  for (const field in fields) fieldTimestamps[field] = timestamp;
  return { resource, id, changeId, fields, fieldTimestamps };
}

/** Compares two field values, which are JSON values. */
export function areValuesEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the entries of `next` that differ from `previous`, or all of them for a new record. */
export function pickChangedFields<Values extends Fields>(
  previous: Fields | undefined,
  next: Values,
): Partial<Values> {
  if (previous === undefined) return next;
  const changedEntries = Object.entries(next).filter(
    ([field, value]) => !areValuesEqual(previous[field], value),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
