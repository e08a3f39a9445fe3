import {
  listColumns,
  listParentLinks,
  type RecordKey,
  type RecordOf,
  type ResourceName,
} from '@dosseh/domain';
import type { RecordRepository } from './recordRepository';

const PAGE_SIZE = 2000;

/** Reads whole resources of one office, without deleted records and their descendants. */
export class VisibleRecordReader {
  private readonly visibleIds = new Map<ResourceName, Set<string>>();

  constructor(
    private readonly repository: RecordRepository,
    private readonly officeId: string,
  ) {}

  /** The resource must have been listed before. */
  isVisible({ resource, id }: RecordKey): boolean {
    return this.visibleIds.get(resource)?.has(id) ?? false;
  }

  /** Returns the records in `id` order. The resource's parents must have been listed before. */
  async listRecords<Name extends ResourceName>(resource: Name): Promise<RecordOf<Name>[]> {
    const columns = listColumns(resource) as (keyof RecordOf<Name> & string)[];
    const records: RecordOf<Name>[] = [];
    let page: RecordOf<Name>[] = [];
    do {
      page = (await this.repository.listPartialRecords(this.officeId, resource, columns, {
        afterId: page.at(-1)?.id,
        limit: PAGE_SIZE,
      })) as RecordOf<Name>[];
      records.push(
        ...page.filter(
          (record) =>
            record.deletedAt === null &&
            listParentLinks(resource, record).every((link) => this.isVisible(link)),
        ),
      );
    } while (page.length === PAGE_SIZE);
    this.visibleIds.set(resource, new Set(records.map((record) => record.id)));
    return records;
  }
}
