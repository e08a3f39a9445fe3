import { canBeAssignedCases } from '@dosseh/domain';
import { useMemo } from 'react';
import { listSortedClients } from '../stores/selectors/clientSelectors';
import { useFormatter } from './useFormatter';
import { useOffice } from './useOffice';
import { useRecords } from './useRecords';

export function useClientOptions(): { id: string; label: string; description: string }[] {
  const { formatMobile } = useFormatter();
  const clients = useRecords(listSortedClients);
  return useMemo(
    () =>
      clients.map(({ id, name, mobile }) => ({
        id,
        label: name,
        description: mobile && formatMobile(mobile),
      })),
    [clients, formatMobile],
  );
}

/** Returns the members who can take a case, and those of `assignedUids` who no longer can. */
export function useLawyerOptions(assignedUids: readonly string[] = []): { value: string; label: string }[] {
  const { t } = useFormatter();
  return useOffice()
    .members.filter((member) => canBeAssignedCases(member) || assignedUids.includes(member.uid))
    .map(({ uid, name }) => ({ value: uid, label: name || t('common.formerMember') }));
}
