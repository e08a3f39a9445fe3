import {
  buildNameKeys,
  getCapacityTerm,
  maskText,
  toCairoDate,
  type AssistantTask,
  type Case,
  type ContentRestrictions,
  type DocumentContent,
  type MaskedText,
} from '@dosseh/domain';
import { joinValues, type Formatter } from '../../i18n/formatter';
import { describeCase, describeCourt, describeResult } from '../../i18n/recordDescriptions';
import type { RecordCache } from '../../services/records/recordCache';
import { listLitigants } from './caseSelectors';
import { listCaseHearings } from './hearingSelectors';

export const CASE_PARTS = ['details', 'hearings', 'notes'] as const;
type CasePart = (typeof CASE_PARTS)[number];

/** All that the user chose for one run. */
export interface AssistantInput {
  task: AssistantTask;
  prompt: string;
  /** Null while no text is added. */
  pastedText: string | null;
  caseId: string | null;
  caseParts: string[];
  documentId: string | null;
  isMasked: boolean;
}

export interface PreparedRequest extends MaskedText {
  /** Whatever is saved from the reply inherits these. */
  restrictions: ContentRestrictions;
}

const CASE_PART_LINES: Record<
  CasePart,
  (records: RecordCache, formatter: Formatter, courtCase: Case) => string[]
> = {
  details: (records, formatter, courtCase) => [
    joinValues(
      describeCase(formatter, courtCase),
      describeCourt(formatter, courtCase),
      formatter.t(`cases.statuses.${courtCase.status}`),
    ),
    joinValues(
      records.getRecord('clients', courtCase.clientId)?.name,
      getCapacityTerm(courtCase.clientCapacity, courtCase),
      formatter.t('fieldLabels.clientId'),
    ),
    ...listLitigants(records, courtCase.id).map(({ name, capacity }) =>
      joinValues(name, getCapacityTerm(capacity, courtCase)),
    ),
  ],
  hearings: (records, formatter, { id }) =>
    listCaseHearings(records, id).map((hearing) =>
      joinValues(
        formatter.formatDate(toCairoDate(hearing.dateTime)),
        describeResult(formatter, hearing) || formatter.t('assistant.noResult'),
      ),
    ),
  notes: (records, _formatter, { id }) =>
    records
      .listChildren('notes', 'caseId', id)
      .sort((first, second) => first.createdAt - second.createdAt)
      .map(({ text }) => text),
};

/** Typed text can name anyone, so every client and litigant on this phone is masked. */
function maskNames(
  records: RecordCache,
  text: string,
  clientId: string | undefined,
  caseId: string | null,
): MaskedText {
  const parties = [
    records.getRecord('clients', clientId) ?? [],
    caseId === null ? [] : listLitigants(records, caseId),
  ].flat();
  const everyone = [...records.listRecords('clients'), ...records.listRecords('litigants')];
  return maskText(
    text,
    buildNameKeys(
      parties.map(({ name }) => name),
      everyone.map(({ name }) => name),
    ),
  );
}

/** Returns exactly the text that is sent. `content` belongs to `input.documentId`. */
export function prepareAssistantRequest(
  records: RecordCache,
  formatter: Formatter,
  input: AssistantInput,
  content: DocumentContent | undefined,
): PreparedRequest {
  const { t } = formatter;
  const courtCase = records.getRecord('cases', input.caseId);
  const document = records.getRecord('documents', input.documentId);
  const caseParts = courtCase ? CASE_PARTS.filter((part) => input.caseParts.includes(part)) : [];
  const sections = [
    { title: t('assistant.pastedText'), text: input.pastedText?.trim() },
    ...caseParts.map((part) => ({
      title: t(`assistant.caseParts.${part}`),
      text: courtCase && CASE_PART_LINES[part](records, formatter, courtCase).join('\n'),
    })),
    {
      title: t('assistant.documentSection'),
      text: document && content?.kind === 'text' ? content.text : undefined,
    },
  ];
  const text = [
    input.prompt.trim() || t(`assistant.tasks.${input.task}`),
    ...sections.filter((section) => section.text).map((section) => `${section.title}:\n${section.text}`),
  ].join('\n\n');

  const caseId = courtCase?.id ?? document?.caseId ?? null;
  return {
    ...(input.isMasked
      ? maskNames(records, text, (courtCase ?? document)?.clientId, caseId)
      : { text, originals: [] }),
    restrictions: {
      caseId,
      containsFees: document?.containsFees ?? false,
      containsNotes: caseParts.includes('notes') || (document?.containsNotes ?? false),
    },
  };
}
