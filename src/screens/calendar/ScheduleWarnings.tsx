import {
  FRIDAY,
  getWeekday,
  isMorningSession,
  listCaseLawyerUids,
  listCourtConflicts,
  type CalendarDate,
  type ClockTime,
  type CourtConflict,
} from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../hooks/useFormatter';
import { useMemberLabels } from '../../hooks/useMemberLabels';
import { useOffice } from '../../hooks/useOffice';
import { useRecordStore } from '../../hooks/useOfficeStores';
import { useRecords } from '../../hooks/useRecords';
import { joinValues } from '../../i18n/formatter';
import type { RecordCache } from '../../services/records/recordCache';
import { listCourtAppearances } from '../../stores/selectors/calendarSelectors';

export function CourtConflictBanner({
  selectConflicts,
}: {
  selectConflicts: (records: RecordCache) => CourtConflict[];
}): ReactElement | null {
  const { t, formatDigits } = useFormatter();
  const getMemberLabel = useMemberLabels();
  const messages = useRecords((records) =>
    selectConflicts(records).map(({ uid, courts }) =>
      t('calendar.courtConflict', {
        name: getMemberLabel(uid).shortName,
        courts: formatDigits(joinValues(...courts)),
      }),
    ),
  );
  return messages.length === 0 ? null : <Banner tone="warning" message={messages.join('\n')} />;
}

interface ScheduleWarningsProps {
  caseId: string;
  /** The form's current values. */
  date: CalendarDate | null;
  time: ClockTime;
}

/** Warns of a hearing on a Friday, and of a lawyer due in two courts on one morning. It blocks nothing. */
export function ScheduleWarnings({ caseId, date, time }: ScheduleWarningsProps): ReactElement {
  const { t } = useFormatter();
  const { members } = useOffice();
  const isPreview = useRecordStore((state) => state.previewDate !== null);

  function selectConflicts(records: RecordCache): CourtConflict[] {
    const courtCase = records.getRecord('cases', caseId);
    if (date === null || courtCase === undefined || !isMorningSession(time)) return [];
    const lawyerUids = listCaseLawyerUids(courtCase, members);
    return listCourtConflicts([
      ...listCourtAppearances(records, members, date),
      { court: courtCase.court, time, lawyerUids },
    ]).filter(({ uid }) => lawyerUids.includes(uid));
  }

  return (
    <>
      {date !== null && getWeekday(date) === FRIDAY && (
        <Banner tone="warning" message={t('calendar.fridayWarning')} />
      )}
      {isPreview ? (
        <Banner tone="info" message={t('sync.conflictCheckPending')} />
      ) : (
        <CourtConflictBanner selectConflicts={selectConflicts} />
      )}
    </>
  );
}
