import {
  createSearchMatcher,
  createTextMatcher,
  toSearchKey,
  type Case,
  type OfficeDocument,
} from '@dosseh/domain';
import { joinValues, type Formatter } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';
import type { RecordCache } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';
import { filterInSteps, type Scan } from '../../utils/scan';
import { createCaseListSelector, createCasePredicate, NO_CASE_FILTER } from './caseList';
import { listClientCases } from './caseSelectors';
import { scanMatchingClients } from './clientSelectors';
import { compareDocuments } from './documentSelectors';
import type { Matches } from './matchList';
import { createSortedScan } from './recordScans';

export interface PickerOption {
  id: string;
  label: string;
  description?: string;
}

/** A picker's options. A closed picker reads one option, and an open one formats only its visible rows. */
export interface OptionSource {
  scanMatches: (records: RecordCache, query: string) => Scan<Matches>;
  getOption: (records: RecordCache, id: string) => PickerOption | undefined;
}

/** An array suits a short list that does not grow with the office. */
export type PickerOptions = readonly PickerOption[] | OptionSource;

const getOptionSearchKey = memoizeByIdentity(({ label, description = '' }: PickerOption) =>
  toSearchKey(`${label}!${description}`),
);

export function toOptionSource(options: PickerOptions): OptionSource {
  if ('scanMatches' in options) return options;
  return {
    scanMatches: (_records, query) => {
      const isMatch = createSearchMatcher(query);
      return filterInSteps(options, (option) => query === '' || isMatch(getOptionSearchKey(option)));
    },
    getOption: (_records, id) => options.find((option) => option.id === id),
  };
}

export function createClientOptions({ formatMobile }: Formatter): OptionSource {
  return {
    scanMatches: scanMatchingClients,
    getOption: (records, id) => {
      const client = records.getRecord('clients', id);
      return client && { id, label: client.name, description: client.mobile && formatMobile(client.mobile) };
    },
  };
}

const scanMatchingCases = createCaseListSelector();

/** Offers the cases of `clientId`, or all cases without one. `caseId` narrows them to that case. */
export function createCaseOptions(
  formatter: Formatter,
  { clientId, caseId }: { clientId?: string | null; caseId?: string | null } = {},
): OptionSource {
  const isIncluded = caseId ? ({ id }: Case) => id === caseId : undefined;
  return {
    scanMatches: (records, query) => {
      const filter = { ...NO_CASE_FILTER, query, isIncluded };
      return clientId
        ? filterInSteps(listClientCases(records, clientId), createCasePredicate(records, filter))
        : scanMatchingCases(records, filter);
    },
    getOption: (records, id) => {
      const courtCase = records.getRecord('cases', id);
      if (courtCase === undefined) return undefined;
      const description = joinValues(records.getRecord('clients', courtCase.clientId)?.name, courtCase.court);
      return { id, label: describeCase(formatter, courtCase), description };
    },
  };
}

const scanDocuments = createSortedScan('documents', compareDocuments);

/** Returns the documents of `courtCase`, and those of its client that belong to no case. */
function listRelatedDocuments(records: RecordCache, { id, clientId }: Case): OfficeDocument[] {
  return records
    .listChildren('documents', 'clientId', clientId)
    .filter(({ caseId }) => caseId === null || caseId === id)
    .sort(compareDocuments);
}

/** Offers the documents related to `courtCase`, or all documents without one. */
export function createDocumentOptions(courtCase?: Case): OptionSource {
  return {
    *scanMatches(records, query) {
      const documents = courtCase ? listRelatedDocuments(records, courtCase) : yield* scanDocuments(records);
      if (query === '') return documents;
      const { isMatch } = createTextMatcher(query);
      return yield* filterInSteps(documents, ({ title, clientId }) =>
        isMatch(`${title}!${records.getRecord('clients', clientId)?.name ?? ''}`),
      );
    },
    getOption: (records, id) => {
      const document = records.getRecord('documents', id);
      const description = records.getRecord('clients', document?.clientId)?.name;
      return document && { id, label: document.title, description };
    },
  };
}
