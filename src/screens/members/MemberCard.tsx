import { canBeAssignedCases, type Member, type Role } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card, Divider } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import type { Tone } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useWorkloadText } from '../../hooks/useWorkloadText';
import { joinValues } from '../../i18n/formatter';

const ROLE_TONES: Record<Role, Tone> = { owner: 'success', lawyer: 'info', secretary: 'violet' };

export function MemberCard({ member, onPress }: { member: Member; onPress?: () => void }): ReactElement {
  const { t, formatMobile } = useFormatter();
  const workloadText = useWorkloadText(member.uid);
  const flagsText = joinValues(
    member.canSeeFees && t('members.seesFees'),
    member.canSeeNotes && t('members.seesNotes'),
  );
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={formatMobile(member.mobile)}
        hasChevron={onPress !== undefined}
        trailing={<Pill label={t(`common.roles.${member.role}`)} tone={ROLE_TONES[member.role]} />}
      />
      <Divider />
      {member.status === 'invited' && (
        <IconLabel icon="hourglass-outline" label={t('members.invitationPending')} />
      )}
      {canBeAssignedCases(member) && <IconLabel icon="briefcase-outline" label={workloadText} />}
      {member.role !== 'owner' && (
        <IconLabel
          icon={flagsText ? 'eye-outline' : 'eye-off-outline'}
          label={flagsText || t('members.seesNeither')}
        />
      )}
    </Card>
  );
}
