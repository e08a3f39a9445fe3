import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '6f0c1d0e-5b0a-4c53-9d55-7e1f0a2b3c4d';

/** Returns the same UUID on every device, so that two offline devices create one record. */
export function deriveId(sourceId: string, purpose: string): string {
  return createNameBasedUuid(`${purpose}:${sourceId}`, ID_NAMESPACE);
}

/** Whether `id` is a version 5 UUID, as those of `deriveId` are. */
export function isDerivedId(id: string): boolean {
  return /^.{8}-.{4}-5/.test(id);
}
