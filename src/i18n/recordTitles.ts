import { toCairoDate, type RecordOf, type ResourceName } from '@dosseh/domain';
import { getExcerpt } from '../utils/excerpt';
import { formatAmount } from './amounts';
import { joinValues, type Formatter } from './formatter';
import { describeDeadline, describePower } from './litigationDescriptions';
import { describeCase } from './recordDescriptions';

type TitleFormats = { [Name in ResourceName]?: (record: RecordOf<Name>, formatter: Formatter) => string };

const getName = ({ name }: { name: string }): string => name;
const getTitle = ({ title }: { title: string }): string => title;
const getText = ({ text }: { text: string }): string => getExcerpt(text);

const TITLE_FORMATS: TitleFormats = {
  clients: getName,
  litigants: getName,
  holidays: getName,
  appointments: getTitle,
  documents: getTitle,
  matters: getTitle,
  steps: getTitle,
  tasks: getTitle,
  templates: getTitle,
  notes: getText,
  messages: getText,
  cases: (courtCase, formatter) => describeCase(formatter, courtCase),
  hearings: ({ dateTime }, { formatDate }) => formatDate(toCairoDate(dateTime), { hasWeekday: true }),
  deadlines: ({ ruleId }, formatter) => describeDeadline(formatter, ruleId),
  powers: (power, formatter) => describePower(formatter, power),
  fees: ({ agreed }, formatter) => formatAmount(formatter, agreed),
  payments: ({ amount, method }, formatter) => joinValues(formatAmount(formatter, amount), method),
  expenses: ({ amount, label }, formatter) => joinValues(formatAmount(formatter, amount), label),
};

/** Returns one line that identifies a record of any resource. */
export function formatRecordTitle<Name extends ResourceName>(
  formatter: Formatter,
  resource: Name,
  record: RecordOf<Name> | undefined,
): string {
  const resourceName: ResourceName = resource;
  return (
    (record && TITLE_FORMATS[resource]?.(record, formatter)) || formatter.t(`resourceLabels.${resourceName}`)
  );
}
