import { joinValues } from '../i18n/formatter';
import { getWorkload } from '../stores/selectors/workloadSelectors';
import { useToday } from './useClock';
import { useFormatter } from './useFormatter';
import { useOffice } from './useOffice';
import { useRecords } from './useRecords';

export function useWorkloadText(uid: string): string {
  const { t } = useFormatter();
  const { members } = useOffice();
  const today = useToday();
  const { caseCount, hearingCount } = useRecords((records) => getWorkload(records, members, uid, today));
  return joinValues(
    t('cases.count', { count: caseCount }),
    hearingCount > 0 && t('members.weekHearingCount', { count: hearingCount }),
  );
}
