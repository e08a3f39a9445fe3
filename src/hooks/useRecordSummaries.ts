import { listParentLinks, type RecordKey } from '@dosseh/domain';
import { useCallback } from 'react';
import { joinValues, type Formatter } from '../i18n/formatter';
import { formatRecordTitle } from '../i18n/recordTitles';
import type { RecordCache } from '../services/records/recordCache';
import { useFormatter } from './useFormatter';
import { useRecordCache } from './useRecords';

export interface RecordSummary {
  title: string;
  /** The titles of the record's ancestors, nearest first, such as its case and that case's client. */
  location: string;
}

function listTitles(formatter: Formatter, records: RecordCache, { resource, id }: RecordKey): string[] {
  const record = records.getStoredRecord(resource, id);
  const parents = listParentLinks(resource, record ?? {});
  const parent = parents.find((link) => link.resource === 'cases') ?? parents[0];
  return [
    formatRecordTitle(formatter, resource, record),
    ...(parent ? listTitles(formatter, records, parent) : []),
  ];
}

/** The returned function describes a record of any resource, which may be hidden. */
export function useRecordSummaries(): (key: RecordKey) => RecordSummary {
  const formatter = useFormatter();
  const records = useRecordCache();
  return useCallback(
    (key) => {
      const [title = '', ...ancestorTitles] = listTitles(formatter, records, key);
      return { title, location: joinValues(...ancestorTitles) };
    },
    [formatter, records],
  );
}
