import { canReadAllCases, hasFlag, type PortalSnapshot } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip, ScrollingChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useFormatter } from '../../hooks/useFormatter';
import { useMember } from '../../hooks/useOffice';
import { usePortalPreview } from '../../hooks/usePortalAccess';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { MessageList } from '../messages/MessageList';
import { PortalCaseView } from './PortalCaseView';
import { PortalDocumentsView } from './PortalDocumentsView';
import { PortalHomeView } from './PortalHomeView';
import { listPortalThread } from './portalThread';
import type { PortalViewProps } from './portalViewProps';

const TABS = ['cases', 'documents', 'messages'] as const;

/** "What the client sees". With `caseId` it shows that case as the client's app does. */
export function PortalPreviewScreen({ route, navigation }: ScreenProps<'PortalPreview'>): ReactElement {
  const { clientId, caseId } = route.params;
  const formatter = useFormatter();
  const { t } = formatter;
  const member = useMember();
  const client = useRecord('clients', clientId);
  const query = usePortalPreview(clientId);
  const bottomClearance = useBottomClearance();
  const [tab, setTab] = useState<(typeof TABS)[number]>('cases');
  const isPartial = !canReadAllCases(member) || !hasFlag(member, 'canSeeFees');

  function createView(snapshot: PortalSnapshot): PortalViewProps {
    return {
      snapshot,
      onOpenCase: (id) => navigation.push('PortalPreview', { clientId, caseId: id }),
      onOpenDocument: (documentId) => navigation.navigate('Document', { documentId }),
      banners: isPartial && (
        <Banner tone="info" icon="eye-outline" message={t('portalAccess.partialPreview')} />
      ),
    };
  }

  function renderTab(view: PortalViewProps): ReactElement {
    switch (tab) {
      case 'cases':
        return (
          <PortalHomeView {...view} hasGreeting={false} onShowAllDocuments={() => setTab('documents')} />
        );
      case 'documents':
        return <PortalDocumentsView {...view} />;
      case 'messages':
        return (
          <>
            <MessageList
              messages={listPortalThread(formatter, view)}
              emptyMessage={t('messages.emptyPreviewMessage')}
            />
            <View style={{ height: bottomClearance }} />
          </>
        );
    }
  }

  if (caseId !== undefined && query.data)
    return <PortalCaseView {...createView(query.data)} caseId={caseId} />;
  return (
    <Screen>
      <Header title={t('portalAccess.preview')} subtitle={client?.name}>
        <ScrollingChipRow>
          {TABS.map((name) => (
            <Chip
              key={name}
              isOnHeader
              label={t(`portal.tabs.${name}`)}
              isSelected={name === tab}
              onPress={() => setTab(name)}
            />
          ))}
        </ScrollingChipRow>
      </Header>
      <QueryBoundary query={query}>{(snapshot) => renderTab(createView(snapshot))}</QueryBoundary>
    </Screen>
  );
}
