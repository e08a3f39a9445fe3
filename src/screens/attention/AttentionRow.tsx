import { toCairoDate, type CalendarDate } from '@dosseh/domain';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecords';
import type { Formatter } from '../../i18n/formatter';
import {
  describeCaseWithCourt,
  describeDeadline,
  describeRemainingDays,
} from '../../i18n/litigationDescriptions';
import type { AttentionItem } from '../../stores/selectors/attentionSelectors';

export const ATTENTION_ICONS: Record<AttentionItem['kind'], { icon: IconName; tone: Tone }> = {
  nearDeadline: { icon: 'alarm-outline', tone: 'error' },
  unrecordedHearing: { icon: 'create-outline', tone: 'warning' },
  unreturnedPaper: { icon: 'mail-outline', tone: 'warning' },
  unscheduledCase: { icon: 'calendar-clear-outline', tone: 'info' },
  overdueTask: { icon: 'checkbox-outline', tone: 'warning' },
  laterDeadline: { icon: 'alarm-outline', tone: 'primary' },
};

function describeItem(formatter: Formatter, item: AttentionItem, today: CalendarDate): string {
  const { t, formatRelativeDate } = formatter;
  switch (item.kind) {
    case 'nearDeadline':
    case 'laterDeadline': {
      const { ruleId, dueDate } = item.deadline;
      const title = describeDeadline(formatter, ruleId);
      return dueDate < today
        ? t('deadlines.hasEnded', { title, date: formatRelativeDate(dueDate, today) })
        : t('deadlines.endsIn', { title, remaining: describeRemainingDays(formatter, dueDate, today) });
    }
    case 'unrecordedHearing':
      return t('attention.unrecordedHearing', {
        date: formatRelativeDate(toCairoDate(item.hearing.dateTime), today),
      });
    case 'unreturnedPaper':
      return t('attention.unreturnedPaper', {
        date: formatter.formatDate(item.hearingDate, { hasYear: false }),
      });
    case 'overdueTask':
      return t('attention.overdueTask', { title: item.title });
    case 'unscheduledCase':
      return t('attention.unscheduledCase');
  }
}

export function AttentionRow({
  item,
  onPress,
}: {
  item: AttentionItem;
  onPress: (item: AttentionItem) => void;
}): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const courtCase = useRecord('cases', item.caseId);
  return (
    <ListRow
      {...ATTENTION_ICONS[item.kind]}
      title={describeItem(formatter, item, today)}
      subtitle={courtCase && describeCaseWithCourt(formatter, courtCase)}
      onPress={() => onPress(item)}
    />
  );
}
