import { isSubscriptionExpired, type Member, type OfficeDetails } from '@dosseh/domain';
import type { LabeledAction } from '../utils/toast';
import { useToday } from './useClock';
import { useOfficeStores, useRecordStore } from './useOfficeStores';

export function useOffice(): OfficeDetails {
  const office = useRecordStore((state) => state.office);
  if (office === null) throw new Error('useOffice requires a completed first sync');
  return office;
}

/** Returns the signed-in member. */
export function useMember(): Member {
  const { uid } = useOfficeStores();
  const member = useOffice().members.find((candidate) => candidate.uid === uid);
  if (member === undefined) throw new Error("The signed-in uid is missing from the office's members");
  return member;
}

export function useIsReadOnly(): boolean {
  // Renders again at midnight, when a subscription can expire.
  useToday();
  return isSubscriptionExpired(useOffice().subscriptionUntil, useOfficeStores().clock.getTime());
}

/** Returns an action that edits records, or undefined while the office is read-only. */
export function useEditAction(label: string, onPress: () => void): LabeledAction | undefined {
  return useIsReadOnly() ? undefined : { label, onPress };
}
