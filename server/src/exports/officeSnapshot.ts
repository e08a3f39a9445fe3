import {
  listChildResources,
  listColumns,
  listParentLinks,
  RESOURCE_NAMES,
  type AnyRecord,
  type Member,
  type RecordOf,
  type ResourceName,
} from '@dosseh/domain';
import { splitIntoBatches } from '../iteration';
import { readRecordPages } from '../records/recordPages';
import type { RecordQuery, RecordRepository } from '../records/recordRepository';

const PAGE_SIZE = 1000;

/** The resources that other records' rows read: every parent, the holidays and the documents. */
const LOOKUP_RESOURCES = RESOURCE_NAMES.filter(
  (resource) =>
    resource === 'holidays' || resource === 'documents' || listChildResources(resource).length > 0,
);

export interface RecordSelection<Name extends ResourceName> {
  /** The default is `createdAt`. */
  sortField?: 'createdAt' | 'dateTime';
  /** `isIncluded` receives only `fields`, so that an excluded record is never read whole. */
  filter?: { fields: (keyof RecordOf<Name> & string)[]; isIncluded: (record: RecordOf<Name>) => boolean };
}

/** The visible records of one office. `repository` must belong to one transaction, so that all pages agree. */
export class OfficeSnapshot {
  /** The path of each document in the archive, by id. */
  readonly documentPaths = new Map<string, string>();
  private readonly lookups = new Map<ResourceName, Map<string | null, AnyRecord>>();

  constructor(
    private readonly repository: RecordRepository,
    private readonly officeId: string,
    readonly members: readonly Member[],
  ) {}

  /** Loads `LOOKUP_RESOURCES`, which every other method needs. */
  async loadLookups(): Promise<void> {
    for (const resource of LOOKUP_RESOURCES) {
      const recordsById = new Map<string, AnyRecord>();
      for await (const page of this.readPages(resource, {})) {
        for (const record of page) recordsById.set(record.id, record);
      }
      this.lookups.set(resource, recordsById);
    }
  }

  /** Oldest first. `resource` must be one of `LOOKUP_RESOURCES`. */
  listRecords<Name extends ResourceName>(resource: Name): RecordOf<Name>[] {
    return [...this.getLookup(resource).values()] as RecordOf<Name>[];
  }

  /** `resource` must be one of `LOOKUP_RESOURCES`. */
  getRecord<Name extends ResourceName>(resource: Name, id: string | null): RecordOf<Name> | undefined {
    return this.getLookup(resource).get(id) as RecordOf<Name> | undefined;
  }

  /** Yields the records of `selection`. Only the ids and one page are in memory. */
  async *readPages<Name extends ResourceName>(
    resource: Name,
    selection: RecordSelection<Name>,
  ): AsyncGenerator<RecordOf<Name>[]> {
    for (const ids of splitIntoBatches(await this.listSortedIds(resource, selection), PAGE_SIZE)) {
      const page = await this.selectRecords(resource, listColumns(resource), { where: { id: ids } });
      const visibleRecords = page.filter((record) => this.isVisible(resource, record));
      const recordsById = new Map(visibleRecords.map((record) => [record.id, record]));
      yield ids.flatMap((id) => recordsById.get(id) ?? []) as RecordOf<Name>[];
    }
  }

  private getLookup(resource: ResourceName): Map<string | null, AnyRecord> {
    const lookup = this.lookups.get(resource);
    if (lookup === undefined) throw new Error(`No lookup is loaded for resource ${resource}`);
    return lookup;
  }

  private isVisible(resource: ResourceName, record: AnyRecord): boolean {
    return (
      record.deletedAt === null &&
      listParentLinks(resource, record).every((link) => this.getLookup(link.resource).has(link.id))
    );
  }

  /** No index covers `sortField`, so the keys are read in `id` order and sorted here. */
  private async listSortedIds<Name extends ResourceName>(
    resource: Name,
    { sortField = 'createdAt', filter }: RecordSelection<Name>,
  ): Promise<string[]> {
    const columns = [sortField, ...(filter?.fields ?? [])] as (keyof RecordOf<Name> & string)[];
    const keys: { id: string; sortValue: number }[] = [];
    for await (const page of readRecordPages(this.repository, this.officeId, resource, columns)) {
      for (const row of page as AnyRecord[]) {
        if (filter?.isIncluded(row as RecordOf<Name>) ?? true)
          keys.push({ id: row.id, sortValue: Number(row[sortField]) });
      }
    }
    return keys.sort((first, second) => first.sortValue - second.sortValue).map(({ id }) => id);
  }

  private selectRecords(resource: ResourceName, columns: string[], query: RecordQuery): Promise<AnyRecord[]> {
    return this.repository.listPartialRecords(
      this.officeId,
      resource,
      columns as (keyof RecordOf<ResourceName>)[],
      query,
    );
  }
}
