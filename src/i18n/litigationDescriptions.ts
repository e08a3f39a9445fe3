import {
  countDaysBetween,
  formatPowerCitation,
  getDeadlineRule,
  LAW_EFFECTIVE_DATES,
  shortenCourtName,
  type CalendarDate,
  type Case,
  type DeadlineRuleId,
  type DeadlineTerms,
  type DeadlineTrace,
  type Period,
  type Power,
  type Task,
} from '@dosseh/domain';
import { joinValues, type Formatter } from './formatter';
import { describeCase } from './recordDescriptions';

/** Names no person, so it may appear on a lock screen. */
export function describeCaseWithCourt(formatter: Formatter, courtCase: Case): string {
  return joinValues(
    describeCase(formatter, courtCase),
    formatter.formatDigits(shortenCourtName(courtCase.court)),
  );
}

export function describePower({ t, formatDigits }: Formatter, power: Power): string {
  return t('powers.citation', {
    kind: t(`powers.kinds.${power.powerKind}`),
    citation: formatDigits(formatPowerCitation(power)),
  });
}

export function describeDeadline({ t }: Formatter, ruleId: DeadlineRuleId): string {
  return t('deadlines.itemTitle', { name: t(`deadlines.names.${ruleId}`) });
}

export function describeRemainingDays({ t }: Formatter, date: CalendarDate, today: CalendarDate): string {
  return t('deadlines.remainingDays', { count: countDaysBetween(today, date) });
}

export function describePeriod({ t }: Formatter, { unit, count }: Period): string {
  return t(`deadlines.periods.${unit}`, { count });
}

export function describeArticles({ t, formatDigits, formatDate }: Formatter, ruleId: DeadlineRuleId): string {
  const citations = getDeadlineRule(ruleId).citations.map(({ law, articles }) => {
    const citation = t('deadlines.citation', {
      count: articles.length,
      articles: formatDigits(articles.join(' و')),
      law: t(`deadlines.laws.${law}`),
    });
    const effectiveDate = LAW_EFFECTIVE_DATES[law];
    return effectiveDate
      ? t('deadlines.effectiveFrom', { citation, date: formatDate(effectiveDate) })
      : citation;
  });
  return joinValues(...citations);
}

/** Returns one sentence for each step of the count. */
export function describeCountingSteps(
  formatter: Formatter,
  terms: DeadlineTerms,
  trace: DeadlineTrace,
): string[] {
  const { t } = formatter;
  const formatDay = (date: CalendarDate): string => formatter.formatDate(date, { hasWeekday: true });
  const { startDate, period, periodEndDate, appliedDistanceDays, baseDate, dueDate } = trace;
  const waitingKind = getDeadlineRule(terms.ruleId).waitingPeriod?.kind;
  const waitingStep = waitingKind === 'stay' && terms.stayEndDate !== startDate ? 'longestStay' : waitingKind;
  const distance = describePeriod(formatter, { unit: 'days', count: appliedDistanceDays });
  return [
    t('deadlines.steps.trigger', { date: formatDay(terms.triggerDate) }),
    waitingStep !== undefined && t(`deadlines.steps.${waitingStep}`, { date: formatDay(startDate) }),
    t('deadlines.steps.period', {
      period: describePeriod(formatter, period),
      date: formatDay(periodEndDate),
    }),
    appliedDistanceDays > 0 && t('deadlines.steps.distance', { period: distance, date: formatDay(baseDate) }),
    dueDate !== baseDate && t('deadlines.steps.extension', { date: formatDay(dueDate) }),
    terms.overrideDate !== null && t('deadlines.steps.override'),
  ].filter((step) => step !== false);
}

export function describeTaskDate(
  { formatDate, formatTime }: Formatter,
  { dueDate, sessionTime }: Task,
): string {
  return joinValues(formatDate(dueDate, { hasWeekday: true }), sessionTime && formatTime(sessionTime));
}
