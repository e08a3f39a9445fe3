import { groupItems, idField, listParentLinks, type ImportedResource } from '@dosseh/domain';
import type { Repositories } from '../database/database';
import { splitIntoBatches } from '../iteration';
import { RecordLoader } from '../records/recordLoader';
import type { CandidateScan } from './candidateScan';
import { getIdPrefix } from './importIds';
import type { OfficeRecord } from './importRepository';
import type { ClientValues } from './importRows';

const VALUES_PER_QUERY = 500;

/** A record is selected when any one of these fields has a listed value. */
type ValuesByField = Record<string, readonly string[]>;

/**
 * Reads, through indexes, the visible records that a file may describe. A record that was edited since its import
 * occurs twice: with its current values, and later in the list with its imported ones, which still match its row.
 */
export class OfficeRecordReader {
  private readonly loader: RecordLoader;

  constructor(
    private readonly repositories: Repositories,
    private readonly officeId: string,
    private readonly scan: CandidateScan,
  ) {
    this.loader = new RecordLoader(repositories.records, officeId);
  }

  async listClients(
    references: readonly string[],
    clients: readonly ClientValues[],
  ): Promise<OfficeRecord<'clients'>[]> {
    return this.listRecords('clients', {
      id: await this.listCandidateIds('clients', references),
      mobile: clients.flatMap(({ mobile }) => mobile ?? []),
      nationalId: clients.flatMap(({ nationalId }) => nationalId ?? []),
    });
  }

  async listCases(
    references: readonly string[],
    clientIds: readonly string[],
  ): Promise<OfficeRecord<'cases'>[]> {
    const clientIdSet = new Set(clientIds);
    const originalCases = this.scan.originalCases.filter(({ clientId }) => clientIdSet.has(clientId));
    return this.listRecords('cases', {
      clientId: clientIds,
      id: [...(await this.listCandidateIds('cases', references)), ...originalCases.map(({ id }) => id)],
    });
  }

  listCaseChildren<Name extends 'litigants' | 'hearings'>(
    resource: Name,
    caseIds: readonly string[],
  ): Promise<OfficeRecord<Name>[]> {
    return this.listRecords(resource, { caseId: caseIds });
  }

  private async listCandidateIds(
    resource: 'clients' | 'cases',
    references: readonly string[],
  ): Promise<string[]> {
    const range = { after: this.scan.version, through: Number.MAX_SAFE_INTEGER };
    const changedRecords = await this.repositories.records.listChangedRecords(this.officeId, resource, range);
    return [
      // The database refuses to compare an ASCII column with other text.
      ...references.filter((reference) => idField.safeParse(reference).success),
      ...this.scan.ids[resource],
      ...changedRecords.map(({ id }) => id),
    ];
  }

  private async listRecords<Name extends ImportedResource>(
    resource: Name,
    valuesByField: ValuesByField,
  ): Promise<OfficeRecord<Name>[]> {
    const records = await this.listCurrentRecords(resource, valuesByField);
    if (records.length === 0) return [];
    const ids = records.map(({ id }) => id);
    return [...records, ...(await this.listOriginalRecords(resource, ids))];
  }

  /** Returns the records in `id` order, which decides between equal ones. */
  private async listCurrentRecords<Name extends ImportedResource>(
    resource: Name,
    valuesByField: ValuesByField,
  ): Promise<OfficeRecord<Name>[]> {
    const { repositories, officeId, loader } = this;
    const recordsById = new Map<string, OfficeRecord<Name>>();
    for (const [field, values] of Object.entries(valuesByField)) {
      for (const batch of splitIntoBatches([...new Set(values)], VALUES_PER_QUERY)) {
        const records = await repositories.records.listRecords(officeId, resource, {
          where: { [field]: batch },
        });
        await loader.loadRecords(records.flatMap((record) => listParentLinks(resource, record)));
        for (const record of records)
          if (loader.isVisible(resource, record)) recordsById.set(record.id, record);
      }
    }
    return [...recordsById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  /** Returns the newest import's records first. */
  private async listOriginalRecords<Name extends ImportedResource>(
    resource: Name,
    recordIds: readonly string[],
  ): Promise<OfficeRecord<Name>[]> {
    const { imports } = this.repositories;
    const idsByPrefix = groupItems(recordIds, getIdPrefix);
    const batches: OfficeRecord<Name>[][] = [];
    for (const { id } of await imports.listImports(this.officeId)) {
      for (const ids of splitIntoBatches(idsByPrefix.get(getIdPrefix(id)) ?? [], VALUES_PER_QUERY))
        batches.push(await imports.listOriginalValues(this.officeId, resource, { ids }));
    }
    return batches.flat();
  }
}
