import { dateField, type Fields } from '@dosseh/domain';
import { formatAmount } from '../i18n/amounts';
import { cases } from '../i18n/ar/cases';
import { decisionLabels } from '../i18n/ar/history';
import { litigationValueLabels } from '../i18n/ar/litigationLabels';
import { fieldLabels } from '../i18n/ar/recordLabels';
import { templates } from '../i18n/ar/templates';
import { joinValues } from '../i18n/formatter';
import { describeCase, describeReminder } from '../i18n/recordDescriptions';
import { hasKey } from '../utils/collections';
import { useFormatter } from './useFormatter';
import { useMemberLabels } from './useMemberLabels';
import { useRecordCache } from './useRecords';

export interface FieldDescription {
  field: string;
  label: string;
  text: string;
}

const TIMESTAMP_FIELDS = ['dateTime', 'nextDate', 'deletedAt'];
const AMOUNT_FIELDS = ['agreed', 'amount'];
const NUMBERED_TEXT_FIELDS = ['caseNumber', 'circuit', 'nationalId', 'powerNumber', 'referenceNumber'];
const MEMBER_FIELDS = ['assignedUids', 'ownerUid', 'assigneeUid'];

const VALUE_LABELS: Record<string, Record<string, string> | undefined> = {
  status: cases.statuses,
  level: cases.levels,
  courtKind: cases.courtKinds,
  yearKind: cases.yearKinds,
  capacity: cases.capacities,
  clientCapacity: cases.capacities,
  decision: decisionLabels,
  kind: templates.kinds,
  ...litigationValueLabels,
};

/** The returned function puts the fields of a change into the user's words. It omits fields that have no label. */
export function useFieldDescriptions(): (fields: Fields) => FieldDescription[] {
  const formatter = useFormatter();
  const records = useRecordCache();
  const getMemberLabel = useMemberLabels();
  const { t } = formatter;

  function describeText(field: string, value: string): string | undefined {
    if (field === 'clientId') return records.getStoredRecord('clients', value)?.name;
    if (field === 'matterId') return records.getStoredRecord('matters', value)?.title;
    if (field === 'caseId') {
      const courtCase = records.getStoredRecord('cases', value);
      return courtCase && describeCase(formatter, courtCase);
    }
    if (field === 'mobile') return formatter.formatMobile(value);
    if (NUMBERED_TEXT_FIELDS.includes(field)) return formatter.formatDigits(value);
    if (field === 'sessionTime') return formatter.formatTime(value);
    if (MEMBER_FIELDS.includes(field)) return getMemberLabel(value).shortName;
    return (
      VALUE_LABELS[field]?.[value] ??
      (dateField.safeParse(value).success ? formatter.formatDate(value) : value)
    );
  }

  function describeNumber(field: string, value: number): string {
    if (TIMESTAMP_FIELDS.includes(field)) return formatter.formatDateTime(value);
    if (AMOUNT_FIELDS.includes(field)) return formatAmount(formatter, value);
    return field === 'reminderMinutes' ? describeReminder(formatter, value) : formatter.formatDigits(value);
  }

  function describeValue(field: string, value: unknown): string {
    if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no');
    if (typeof value === 'number') return describeNumber(field, value);
    if (typeof value === 'string' && value !== '')
      return describeText(field, value) ?? t('sync.unavailableValue');
    if (Array.isArray(value) && value.length > 0)
      return joinValues(...value.map((item) => describeValue(field, item)));
    return t('sync.emptyValue');
  }

  return (fields) =>
    Object.entries(fields).flatMap(([field, value]) =>
      hasKey(fieldLabels, field)
        ? { field, label: t(`fieldLabels.${field}`), text: describeValue(field, value) }
        : [],
    );
}
