import { z } from 'zod';
import { createValidationProblem, getIssueCode, parseInput, toFieldErrors } from '../problems';
import type { Fields } from './resourceDefinition';
import { getDefinition, type ResourceName } from './resources';

// No upper bound: `deletedAt` comes from a device's clock, which may be wrong.
const deletedAtField = z.int().min(0).nullable();
const unknownField = z.never({ error: 'unknown_field' });

function getFieldSchema(resource: ResourceName, field: string): z.ZodType {
  if (field === 'deletedAt') return deletedAtField;
  const { shape } = getDefinition(resource).schema;
  return Object.hasOwn(shape, field) ? (shape[field] as z.ZodType) : unknownField;
}

/**
 * Validates and normalizes the fields that `fields` names, and adds no others: a default sent as a change
 * would overwrite a colleague's value. Null resets a field to its default. Throws a 422 problem.
 */
export function parseChangedFields(resource: ResourceName, fields: Fields): Fields {
  const parsedFields: Fields = {};
  const issues: z.core.$ZodIssue[] = [];
  for (const field of Object.keys(fields)) {
    const value = fields[field];
    if (value === undefined) continue;
    const schema = getFieldSchema(resource, field);
    const input = value === null && schema instanceof z.ZodDefault ? undefined : value;
    const result = schema.safeParse(input, { error: getIssueCode });
    if (result.success) parsedFields[field] = result.data;
    else for (const issue of result.error.issues) issues.push({ ...issue, path: [field, ...issue.path] });
  }
  if (issues.length > 0) throw createValidationProblem(issues.flatMap(toFieldErrors));
  return parsedFields;
}

/** Validates the fields of a new record and fills in the defaults. Throws a 422 problem. */
export function parseNewFields(resource: ResourceName, fields: Fields): Fields {
  return parseInput(getDefinition(resource).schema, fields);
}
