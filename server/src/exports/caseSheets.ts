// The sheets that the import reads back, and the hearings that have a result.
import {
  CAPACITY_LABELS,
  CASE_STATUS_LABELS,
  COURT_KIND_LABELS,
  COURT_LEVEL_LABELS,
  getDecisionDefinition,
  hasResult,
  IMPORT_HEADERS,
  toCairoDate,
  toLocalMobile,
  YEAR_KIND_LABELS,
} from '@dosseh/domain';
import {
  showAsDate,
  showAsText,
  showCase,
  showClient,
  showFlag,
  showLabel,
  showMembers,
  showNumber,
  showShortText,
  showText,
  showTimestamp,
  toCairoWallClock,
} from './exportColumns';
import type { ExportSheets, FieldColumns } from './sheetDefinition';

/** Returns `HH:mm`, with the seconds only when there are any. */
function formatHearingTime(timestamp: number): string {
  return toCairoWallClock(timestamp)
    .toISOString()
    .slice(11, 23)
    .replace(/:00\.000$/, '');
}

const HEARING_FIELDS: FieldColumns<'hearings'> = {
  dateTime: [
    ...showAsDate('تاريخ الجلسة', toCairoDate),
    ...showAsText(IMPORT_HEADERS.hearingTime, formatHearingTime, 12),
  ],
  caseId: showCase(),
  requiredAction: showText(IMPORT_HEADERS.requiredAction),
  rollNumber: showNumber(IMPORT_HEADERS.rollNumber),
  decision: showAsText('نوع القرار', (decision) => decision && getDecisionDefinition(decision).term, 16),
  result: showText('القرار'),
  nextDate: showTimestamp('أُجِّلت إلى'),
  reminderMinutes: showNumber(IMPORT_HEADERS.reminderMinutes),
};

export const CASE_SHEETS: Pick<ExportSheets, 'clients' | 'cases' | 'litigants' | 'hearings'> = {
  clients: [
    {
      name: 'الموكلون',
      idHeader: IMPORT_HEADERS.clientReference,
      fields: {
        name: showText(IMPORT_HEADERS.clientName),
        mobile: showAsText(IMPORT_HEADERS.mobile, toLocalMobile, 16),
        nationalId: showShortText(IMPORT_HEADERS.nationalId),
        address: showText(IMPORT_HEADERS.address),
        portalEnabled: showFlag('بوابة الموكل مفعّلة'),
      },
    },
  ],
  cases: [
    {
      name: 'القضايا',
      idHeader: IMPORT_HEADERS.caseReference,
      fields: {
        caseNumber: showShortText(IMPORT_HEADERS.caseNumber),
        caseYear: showNumber(IMPORT_HEADERS.caseYear),
        yearKind: showLabel(IMPORT_HEADERS.yearKind, YEAR_KIND_LABELS),
        classification: showShortText(IMPORT_HEADERS.classification),
        clientId: showClient(),
        clientCapacity: showLabel(IMPORT_HEADERS.clientCapacity, CAPACITY_LABELS),
        court: showText(IMPORT_HEADERS.court),
        circuit: showShortText(IMPORT_HEADERS.circuit),
        level: showLabel(IMPORT_HEADERS.level, COURT_LEVEL_LABELS),
        courtKind: showLabel(IMPORT_HEADERS.courtKind, COURT_KIND_LABELS),
        status: showLabel(IMPORT_HEADERS.status, CASE_STATUS_LABELS),
        assignedUids: showMembers('المحامون المكلَّفون'),
        feesShared: showFlag('الأتعاب ظاهرة للموكل'),
      },
    },
  ],
  litigants: [
    {
      name: 'الخصوم',
      idHeader: 'كود الخصم',
      fields: {
        name: showText(IMPORT_HEADERS.opponentName),
        capacity: showLabel(IMPORT_HEADERS.opponentCapacity, CAPACITY_LABELS),
        caseId: showCase(),
      },
    },
  ],
  hearings: [
    {
      name: 'الجلسات القادمة',
      idHeader: 'كود الجلسة',
      fields: HEARING_FIELDS,
      sortField: 'dateTime',
      filter: { fields: ['result', 'nextDate'], isIncluded: (hearing) => !hasResult(hearing) },
    },
    {
      name: 'الجلسات السابقة',
      fields: HEARING_FIELDS,
      sortField: 'dateTime',
      filter: { fields: ['result', 'nextDate'], isIncluded: hasResult },
    },
  ],
};
