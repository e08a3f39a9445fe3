import { canBeAssignedCases } from '@dosseh/domain';
import { useMemo } from 'react';
import { createCaseOptions, createClientOptions, type OptionSource } from '../stores/selectors/optionSources';
import { useFormatter } from './useFormatter';
import { useOffice } from './useOffice';

export function useClientOptions(): OptionSource {
  const formatter = useFormatter();
  return useMemo(() => createClientOptions(formatter), [formatter]);
}

/** Offers the cases of `clientId`, or all cases without one. */
export function useCaseOptions(clientId?: string | null): OptionSource {
  const formatter = useFormatter();
  return useMemo(() => createCaseOptions(formatter, { clientId }), [formatter, clientId]);
}

/** Returns the members who can take a case, and those of `assignedUids` who no longer can. */
export function useLawyerOptions(assignedUids: readonly string[] = []): { value: string; label: string }[] {
  const { t } = useFormatter();
  return useOffice()
    .members.filter((member) => canBeAssignedCases(member) || assignedUids.includes(member.uid))
    .map(({ uid, name }) => ({ value: uid, label: name || t('common.formerMember') }));
}
