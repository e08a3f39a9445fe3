import { canReadAllCases, canReadResource } from '@dosseh/domain';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useRecords } from '../../hooks/useRecords';
import { getEarningsTotals, type EarningsTotals } from '../../stores/selectors/earningsSelectors';

/** Returns null without `canSeeFees`. A lawyer's totals cover the assigned cases, and `title` says so. */
export function useEarnings(): { title: string; totals: EarningsTotals } | null {
  const { t } = useFormatter();
  const member = useMember();
  const totals = useRecords(getEarningsTotals);
  if (!canReadResource(member, 'fees')) return null;
  return {
    title: t(canReadAllCases(member) ? 'fees.earnings.officeTitle' : 'fees.earnings.assignedTitle'),
    totals,
  };
}
