import { canReadAllCases, canReadResource } from '@dosseh/domain';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { useRecordScan } from '../../hooks/useRecordScan';
import { scanEarningsTotals, type EarningsTotals } from '../../stores/selectors/earningsSelectors';

/**
 * Returns null without `canSeeFees`. A lawyer's totals cover the assigned cases, and `title` says so. `totals` is
 * undefined until the first scan has completed.
 */
export function useEarnings(): { title: string; totals: EarningsTotals | undefined } | null {
  const { t } = useFormatter();
  const member = useMember();
  const totals = useRecordScan(scanEarningsTotals).result;
  if (!canReadResource(member, 'fees')) return null;
  return {
    title: t(canReadAllCases(member) ? 'fees.earnings.officeTitle' : 'fees.earnings.assignedTitle'),
    totals,
  };
}
