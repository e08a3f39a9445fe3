import type { Invitation } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SectionHeader } from '../../components/SectionHeader';
import { useInvitations } from '../../hooks/useAccountRequests';
import { useAction } from '../../hooks/useAction';
import { useAuthStore } from '../../hooks/useAppStores';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';

interface InvitationCardProps {
  invitation: Invitation;
  onDecline: (id: string) => Promise<void>;
}

function InvitationCard({ invitation, onDecline }: InvitationCardProps): ReactElement {
  const { id, officeName, ownerName, ownerMobile, role } = invitation;
  const { t, formatMobile } = useFormatter();
  const confirm = useConfirm();
  const accepting = useAction(useAuthStore((state) => state.acceptInvitation));
  const declining = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('members.declineTitle', { office: officeName }),
      message: t('members.declineMessage'),
      confirmLabel: t('members.decline'),
    });
    if (isConfirmed) await onDecline(id);
  });

  return (
    <Card>
      <ListRow
        icon="business-outline"
        title={officeName}
        subtitle={t('members.invitedBy', { name: ownerName, mobile: formatMobile(ownerMobile) })}
        trailing={<Pill label={t(`common.roles.${role}`)} tone="info" />}
      />
      <EqualColumns gap="sm">
        <Button
          label={t('members.accept')}
          isLoading={accepting.isRunning}
          onPress={() => accepting.start(id)}
        />
        <Button
          variant="outlined"
          label={t('members.decline')}
          isLoading={declining.isRunning}
          onPress={declining.start}
        />
      </EqualColumns>
    </Card>
  );
}

export function ReceivedInvitations(): ReactElement {
  const { t } = useFormatter();
  const { query, declineInvitation } = useInvitations();
  return (
    <>
      <SectionHeader title={t('members.joinOffice')} />
      <QueryBoundary query={query}>
        {(invitations) =>
          invitations.length === 0 ? (
            <Banner tone="info" icon="mail-open-outline" message={t('members.noInvitations')} />
          ) : (
            invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} onDecline={declineInvitation} />
            ))
          )
        }
      </QueryBoundary>
    </>
  );
}
