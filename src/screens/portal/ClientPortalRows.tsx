import { canManageOffice, type Client } from '@dosseh/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { UnreadPill } from '../messages/InboxRow';
import { PortalAccessSheet } from './PortalAccessSheet';

/** The messages, portal access and preview rows of a client's screen. */
export function ClientPortalRows({ client }: { client: Client }): ReactElement {
  const { id: clientId, portalEnabled } = client;
  const { t } = useFormatter();
  const navigation = useNavigation();
  const isOwner = canManageOffice(useMember());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title={t('clients.communication')} />
      <RowGroup>
        <ListRow
          icon="chatbubbles-outline"
          title={t('messages.title')}
          trailing={<UnreadPill clientId={clientId} />}
          onPress={() => navigation.navigate('MessageThread', { clientId })}
        />
        <ListRow
          icon="key-outline"
          title={t('portalAccess.title')}
          trailing={
            <Pill
              tone={portalEnabled ? 'success' : 'neutral'}
              label={t(portalEnabled ? 'portalAccess.enabled' : 'portalAccess.disabled')}
            />
          }
          onPress={isOwner ? () => setIsSheetOpen(true) : undefined}
        />
        <ListRow
          icon="eye-outline"
          title={t('portalAccess.preview')}
          onPress={() => navigation.navigate('PortalPreview', { clientId })}
        />
      </RowGroup>
      {isSheetOpen && <PortalAccessSheet client={client} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
