import {
  createFieldProblem,
  getDefinition,
  listLinks,
  ProblemError,
  type AnyRecord,
  type Fields,
  type MemberAccess,
  type ResourceName,
} from '@dosseh/domain';
import type { OfficeTransaction } from './officeTransaction';

function listValues(value: unknown): unknown[] {
  return [value ?? []].flat();
}

/** Throws unless every record and member that `fields` newly point at is in the office and open to `author`. */
export async function checkLinks(
  transaction: OfficeTransaction,
  author: MemberAccess,
  resource: ResourceName,
  previous: AnyRecord | undefined,
  fields: Fields,
): Promise<void> {
  const { immutableFields = [], memberFields = [] } = getDefinition(resource);

  for (const field of immutableFields) {
    if (previous !== undefined && field in fields && fields[field] !== previous[field]) {
      throw createFieldProblem(field, 'immutable');
    }
  }

  for (const link of listLinks(resource, fields)) {
    if (link.id === previous?.[link.field]) continue;
    const target = await transaction.loader.loadRecord(link.resource, link.id);
    if (target === undefined) throw createFieldProblem(link.field, 'not_found');
    if (transaction.loader.isReadable(author, link.resource, target)) continue;
    // A 403 makes the device drop the written record, which is wrong for one that the author still reads.
    throw previous === undefined
      ? new ProblemError(403, 'forbidden')
      : createFieldProblem(link.field, 'not_found');
  }

  for (const field of memberFields) {
    const previousUids = listValues(previous?.[field]);
    for (const uid of listValues(fields[field]).filter((value) => !previousUids.includes(value))) {
      const members = await transaction.listMembers();
      if (!members.some((member) => member.uid === uid)) throw createFieldProblem(field, 'not_found');
    }
  }
}
