import {
  findEstimatedHoliday,
  getDeadlineRule,
  listHolidayDates,
  traceDeadline,
  type DeadlineTerms,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeArticles, describeCountingSteps } from '../../i18n/litigationDescriptions';

/** A deadline's last day, its article and how it was counted. */
export function DeadlineSummary({ terms }: { terms: DeadlineTerms }): ReactElement {
  const formatter = useFormatter();
  const { t, formatDate, formatDigits } = formatter;
  const holidays = useRecords((records) => records.listRecords('holidays'));
  const trace = traceDeadline({ ...terms, holidays: listHolidayDates(holidays) });
  const { requiresService, waitingPeriod } = getDeadlineRule(terms.ruleId);
  const lastDate = terms.overrideDate ?? trace.dueDate;
  const estimatedHoliday = terms.overrideDate === null && findEstimatedHoliday(lastDate, holidays);

  return (
    <Column gap="sm">
      <Column gap="xs" style={useStyles().summary}>
        <AppText size="md" weight="bold" color="primary" aria-live="polite">
          {t('deadlines.lastDay', { date: formatDate(lastDate, { hasWeekday: true }) })}
        </AppText>
        <AppText size="xs" weight="semibold">
          {describeArticles(formatter, terms.ruleId)}
        </AppText>
        <AppText size="xs" color="textSecondary">
          {describeCountingSteps(formatter, terms, trace).join('\n')}
        </AppText>
      </Column>
      {lastDate > trace.dueDate && <Banner tone="error" message={t('deadlines.lateOverrideWarning')} />}
      {waitingPeriod?.kind === 'stay' && terms.stayEndDate === null && (
        <Banner tone="warning" message={t('deadlines.stayWarning')} />
      )}
      {requiresService && <Banner tone="warning" message={t('deadlines.serviceWarning')} />}
      {estimatedHoliday && (
        <Banner
          tone="warning"
          message={t('deadlines.estimatedHolidayWarning', { name: formatDigits(estimatedHoliday.name) })}
        />
      )}
    </Column>
  );
}

export function DeadlineDisclaimer(): ReactElement {
  return (
    <AppText size="xs" color="textMuted">
      {useFormatter().t('deadlines.disclaimer')}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    summary: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.primaryTint },
  }),
);
