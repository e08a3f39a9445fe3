import { useFormatter } from './useFormatter';
import { useOffice } from './useOffice';
import { useColors } from './useTheme';

export interface MemberLabel {
  /** The title and first name, such as «أ. منى». */
  shortName: string;
  color: string;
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
