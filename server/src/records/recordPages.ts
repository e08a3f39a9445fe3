import type { RecordOf, ResourceName } from '@dosseh/domain';
import type { RecordQuery, RecordRepository } from './recordRepository';

const PAGE_SIZE = 1000;

/** Yields `columns` and the `id` of the matching records, in `id` order, with one query for each page. */
export async function* readRecordPages<
  Name extends ResourceName,
  Column extends keyof RecordOf<Name> & string,
>(
  repository: RecordRepository,
  officeId: string,
  resource: Name,
  columns: readonly Column[],
  query: Omit<RecordQuery, 'afterId' | 'limit'> = {},
): AsyncGenerator<Pick<RecordOf<Name>, Column | 'id'>[]> {
  let page: Pick<RecordOf<Name>, Column | 'id'>[] = [];
  do {
    page = await repository.listPartialRecords(officeId, resource, ['id', ...columns], {
      ...query,
      afterId: page.at(-1)?.id,
      limit: PAGE_SIZE,
    });
    yield page;
  } while (page.length === PAGE_SIZE);
}
