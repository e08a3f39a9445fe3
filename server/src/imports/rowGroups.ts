import { toSearchKey, type ImportField } from '@dosseh/domain';
import { forEachYielding } from '../iteration';
import { IdentityIndex, type Identity } from './identityIndex';
import type { ImportRow } from './importRows';

type StatedValues = Partial<Record<ImportField | 'clientId' | 'caseId', string | number | null>>;

/** What one row states about one record. */
export interface Mention<Values> {
  row: ImportRow;
  values: Values;
  identity: Identity;
  /** The file's own code for the record. Rows with different codes are never one record. */
  reference?: string;
}

/** The rows that describe one record, with their values combined. */
export interface RowGroup<Values> {
  rows: ImportRow[];
  values: Values;
  identity: Identity;
  reference: string | undefined;
  /** The id of the office's record that the rows describe. */
  existingId?: string;
}

export interface KnownRecord {
  id: string;
  identity: Identity;
}

function mergeMention<Values extends StatedValues>(
  group: RowGroup<Values>,
  { row, values, identity }: Mention<Values>,
): void {
  const groupValues: StatedValues = group.values;
  group.rows.push(row);
  for (const field of Object.keys(values) as (keyof StatedValues)[]) {
    const value = values[field];
    groupValues[field] ??= value;
    if (value === undefined || value === groupValues[field]) continue;
    if (toSearchKey(String(value)) === toSearchKey(String(groupValues[field]))) continue;
    row.source.addError(
      field === 'clientId' || field === 'caseId' ? 'caseReference' : field,
      'conflicting_value',
    );
  }
  const identifiers = group.identity.identifiers.map(
    (value, index) => value || (identity.identifiers[index] ?? ''),
  );
  group.identity = { ...group.identity, identifiers };
}

function getSpecificity({ identity, reference }: Mention<unknown>): number {
  const statedCount = identity.identifiers.filter((value) => value !== '').length;
  return reference === undefined ? statedCount : statedCount + identity.identifiers.length;
}

/** Returns one group for each record, in the order of the file. A row that fits several groups joins none. */
export async function groupMentions<Values extends StatedValues>(
  mentions: readonly Mention<Values>[],
  reportAmbiguity: (row: ImportRow) => void,
): Promise<RowGroup<Values>[]> {
  const index = new IdentityIndex<RowGroup<Values>>();
  const groupsByReference = new Map<string, RowGroup<Values>>();
  const groupsByPosition = mentions.map((): RowGroup<Values> | undefined => undefined);

  function listCandidates({ identity, reference }: Mention<Values>): RowGroup<Values>[] {
    const group = reference === undefined ? index.findEqualItem(identity) : groupsByReference.get(reference);
    if (group !== undefined) return [group];
    return reference === undefined ? index.listCompatibleItems(identity) : [];
  }

  // The most specific rows go first, so that the result does not depend on the order of the rows.
  const rankedMentions = mentions
    .map((mention, position) => ({ mention, position, specificity: getSpecificity(mention) }))
    .sort((first, second) => second.specificity - first.specificity);
  await forEachYielding(rankedMentions, ({ mention, position }) => {
    const { row, values, identity, reference } = mention;
    const [candidate, otherCandidate] = listCandidates(mention);
    if (otherCandidate !== undefined) return reportAmbiguity(row);
    const group = candidate ?? { rows: [row], values, identity, reference };
    groupsByPosition[position] = group;
    if (candidate !== undefined) return mergeMention(candidate, mention);
    index.addItem(identity, group);
    if (reference !== undefined) groupsByReference.set(reference, group);
  });
  return [...new Set(groupsByPosition)].filter((group) => group !== undefined);
}

/** Sets `existingId` on each group that describes one of `knownRecords`. No record is given to two groups. */
export async function matchKnownRecords(
  groups: readonly RowGroup<unknown>[],
  knownRecords: Iterable<KnownRecord>,
  reportAmbiguity: (row: ImportRow) => void,
): Promise<void> {
  const availableIds = new Set<string>();
  const index = new IdentityIndex<string>((id) => availableIds.has(id));
  await forEachYielding(knownRecords, ({ id, identity }) => {
    availableIds.add(id);
    index.addItem(identity, id);
  });
  if (availableIds.size === 0) return;

  // Each pass covers every group before the next, weaker one can take a record away.
  const passes: ((group: RowGroup<unknown>) => string | undefined)[] = [
    ({ reference }) => reference,
    ({ identity }) => index.findEqualItem(identity),
    ({ identity, rows }) => {
      const ids = index.listCompatibleItems(identity);
      if (ids.length > 1) rows.forEach(reportAmbiguity);
      return ids[0];
    },
  ];
  for (const findId of passes) {
    await forEachYielding(groups, (group) => {
      const id = group.existingId === undefined ? findId(group) : undefined;
      if (id !== undefined && availableIds.delete(id)) group.existingId = id;
    });
  }
}
