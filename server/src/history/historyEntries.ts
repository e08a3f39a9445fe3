import {
  areValuesEqual,
  getDefinition,
  type FieldChange,
  type Fields,
  type HistoryEntry,
  type ResourceName,
} from '@dosseh/domain';
import type { z } from 'zod';
import type { ChangeLogEntry } from '../records/changeLogRepository';

/** Fields that a form sets together. Restoring one of them needs the values that the others had with it. */
const FIELD_GROUPS: Partial<Record<ResourceName, readonly string[]>> = {
  cases: ['court', 'courtKind', 'level'],
  hearings: ['decision', 'result', 'nextDate'],
};

function getDefaultValues(resource: ResourceName): Fields {
  const fieldSchemas = Object.entries<z.ZodType>(getDefinition(resource).schema.shape);
  const defaults = fieldSchemas.map(([field, schema]) => [field, schema.safeParse(undefined).data] as const);
  return { ...Object.fromEntries(defaults), deletedAt: null };
}

function pickFieldGroup(resource: ResourceName, field: string, values: Fields): Fields {
  const group = FIELD_GROUPS[resource];
  return Object.fromEntries((group?.includes(field) ? group : [field]).map((name) => [name, values[name]]));
}

function classifyEdit(previous: Fields, current: Fields): HistoryEntry['kind'] {
  if (previous.deletedAt === null) return current.deletedAt === null ? 'edit' : 'deletion';
  return current.deletedAt === null ? 'restoration' : 'edit';
}

function listFieldChanges(
  { resource, fields, lostFields }: ChangeLogEntry,
  previous: Fields,
  isCreation: boolean,
): FieldChange[] {
  return Object.keys(getDefinition(resource).schema.shape)
    .filter((field) => field in fields && !areValuesEqual(previous[field], fields[field]))
    .map((field) => {
      const isLost = lostFields.includes(field);
      return {
        field,
        values: pickFieldGroup(resource, field, { ...previous, ...fields }),
        previousValues: isCreation || isLost ? null : pickFieldGroup(resource, field, previous),
        isLost,
      };
    });
}

function getChangeTime({ fieldTimestamps, receivedAt }: ChangeLogEntry): number {
  return Math.min(receivedAt, ...Object.values(fieldTimestamps));
}

/** Replays the whole log of one record, oldest entry first. An entry that changed nothing is left out. */
export function replayLog(resource: ResourceName, log: readonly ChangeLogEntry[]): HistoryEntry[] {
  let current = getDefaultValues(resource);
  return log.flatMap((entry, index) => {
    const { version, changeId, recordId, uid, fields, lostFields } = entry;
    const previous = current;
    const appliedFields = Object.entries(fields).filter(([field]) => !lostFields.includes(field));
    current = { ...previous, ...Object.fromEntries(appliedFields) };

    const creationKind = changeId === recordId ? 'import' : 'creation';
    const kind = index === 0 ? creationKind : classifyEdit(previous, current);
    const changes = listFieldChanges(entry, previous, index === 0);
    if (kind === 'edit' && changes.length === 0) return [];
    return { id: String(version), kind, resource, recordId, uid, changedAt: getChangeTime(entry), changes };
  });
}
