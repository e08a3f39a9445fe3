import { isSubscriptionExpired, type Member, type OfficeDetails } from '@dosseh/domain';
import type { LabeledAction } from '../utils/toast';
import { useToday } from './useClock';
import { useFormatter } from './useFormatter';
import { useOfficeStores, useRecordStore } from './useOfficeStores';
import { useColors } from './useTheme';

export interface MemberLabel {
  /** The title and first name, such as «أ. منى». */
  shortName: string;
  color: string;
}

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

/** The returned function labels the owner when `uid` is undefined, as for a case with no assigned lawyer. */
export function useMemberLabels(): (uid: string | undefined) => MemberLabel {
  const { members } = useOffice();
  const colors = useColors();
  const { t } = useFormatter();
  return (uid) => {
    const index = members.findIndex((member) =>
      uid === undefined ? member.role === 'owner' : member.uid === uid,
    );
    // «عبد» and «أبو» are half of a first name.
    const name = /^((عبد|أبو|ابو) )?\S+/.exec(members[index]?.name ?? '')?.[0];
    return {
      shortName: name === undefined ? t('common.formerMember') : t('common.lawyerName', { name }),
      color: colors.members[index % colors.members.length] ?? colors.textMuted,
    };
  };
}
