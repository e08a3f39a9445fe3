// An import numbers its records under the prefix of its own id. So its records are known without a list of them,
// they keep the order of the file, and each INSERT appends to the table's indexes.
import { IMPORTED_RESOURCES, type ImportedResource, type ImportSummary } from '@dosseh/domain';

/** Hexadecimal digits, which is room for a million records. A row adds at most four. */
const COUNTER_LENGTH = 5;

export interface ImportedKey {
  resource: ImportedResource;
  id: string;
}

export function getIdPrefix(importId: string): string {
  return importId.slice(0, -COUNTER_LENGTH);
}

/** The new records must take their ids in the order of `IMPORTED_RESOURCES`. */
export function createIdSequence(importId: string): () => string {
  const prefix = getIdPrefix(importId);
  let idCount = 0;
  return () => prefix + (++idCount).toString(16).padStart(COUNTER_LENGTH, '0');
}

/** Returns each parent before its children. */
export function listImportedKeys({ id, counts }: ImportSummary): ImportedKey[] {
  const createId = createIdSequence(id);
  return IMPORTED_RESOURCES.flatMap((resource) =>
    Array.from({ length: counts[resource] }, () => ({ resource, id: createId() })),
  );
}
