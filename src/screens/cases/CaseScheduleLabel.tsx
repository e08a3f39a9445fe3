import { hasResult, toCairoDate, type Case } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { IconLabel } from '../../components/IconLabel';
import { Pill } from '../../components/Pill';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { findNextHearing, listCaseHearings } from '../../stores/selectors/hearingSelectors';

/** The date of the case's next hearing, or else of its last one. */
export function CaseScheduleLabel({ courtCase: { id, status } }: { courtCase: Case }): ReactElement {
  const { t, formatRelativeDate } = useFormatter();
  const today = useToday();
  const hearing = useRecords(
    (records) => findNextHearing(records, id, today) ?? listCaseHearings(records, id).at(-1),
  );
  if (hearing === undefined) return <IconLabel icon="calendar-outline" label={t('cases.noHearings')} />;

  const hearingDate = toCairoDate(hearing.dateTime);
  const date = formatRelativeDate(hearingDate, today);
  const isOpen = !hasResult(hearing);
  if (isOpen && hearingDate >= today) return <IconLabel icon="calendar-outline" label={date} />;
  if (isOpen && status !== 'closed')
    return <Pill tone="error" label={t('cases.unrecordedHearing', { date })} />;
  return <IconLabel icon="time-outline" label={t('cases.lastHearing', { date })} />;
}
