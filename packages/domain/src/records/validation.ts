import { z } from 'zod';
import { parseInput } from '../problems';
import type { Fields } from './resourceDefinition';
import { getDefinition, type ResourceName } from './resources';

// No upper bound: `deletedAt` comes from a device's clock, which may be wrong.
const deletedAtField = z.int().min(0).nullable();
const patchSchemas = new Map<ResourceName, z.ZodObject>();

function getPatchSchema(resource: ResourceName): z.ZodObject {
  const schema =
    patchSchemas.get(resource) ??
    z.strictObject({ ...getDefinition(resource).schema.shape, deletedAt: deletedAtField }).partial();
  patchSchemas.set(resource, schema);
  return schema;
}

/**
 * Validates and normalizes the fields that `fields` names, and adds no others: a default sent as a change
 * would overwrite a colleague's value. Null resets a field to its default. Throws a 422 problem.
 */
export function parseChangedFields(resource: ResourceName, fields: Fields): Fields {
  const { shape } = getDefinition(resource).schema;
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  const input = entries.filter(([field, value]) => value !== null || !(shape[field] instanceof z.ZodDefault));
  const parsedFields = parseInput(getPatchSchema(resource), Object.fromEntries(input));
  return Object.fromEntries(entries.map(([field]) => [field, parsedFields[field]]));
}

/** Validates the fields of a new record and fills in the defaults. Throws a 422 problem. */
export function parseNewFields(resource: ResourceName, fields: Fields): Fields {
  return parseInput(getDefinition(resource).schema, fields);
}
