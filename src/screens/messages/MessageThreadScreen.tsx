import { toCairoDate } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import type { MenuItem } from '../../components/OptionsMenu';
import { PickerSheet } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useAppStores';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsReadOnly } from '../../hooks/useOffice';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useSendMessage } from '../../hooks/useSendMessage';
import { joinValues } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { showErrorToast } from '../../utils/toast';
import type { ThreadMessage } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { MessageEditSheet } from './MessageEditSheet';
import { MessageList } from './MessageList';
import { ThreadBanners } from './ThreadBanners';
import { useDocumentLinking } from './useDocumentLinking';
import { useOfficeThread } from './useOfficeThread';

export function MessageThreadScreen({ route }: ScreenProps<'MessageThread'>): ReactElement {
  const { clientId } = route.params;
  const { t, formatDate } = useFormatter();
  const { systemActions } = useServices();
  const isReadOnly = useIsReadOnly();
  const client = useRecord('clients', clientId);
  const messages = useOfficeThread(clientId);
  const linkableDocuments = useRecords((records) =>
    records
      .listChildren('documents', 'clientId', clientId)
      .filter(({ containsNotes }) => !containsNotes)
      .sort((first, second) => second.createdAt - first.createdAt),
  );
  const sendMessage = useSendMessage();
  const linkDocument = useDocumentLinking(clientId);
  const deleteRecord = useDeleteRecord();
  const call = useAction((mobile: string) => systemActions.openUrl(`tel:${mobile}`));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  if (client === undefined) return <MissingRecord />;

  function listMenuItems({ id, isOwn }: ThreadMessage): MenuItem[] {
    if (!isOwn || isReadOnly) return [];
    return [
      { icon: 'create-outline', label: t('messages.edit'), onPress: () => setEditedId(id) },
      {
        icon: 'trash-outline',
        label: t('messages.delete'),
        isDestructive: true,
        onPress: () => deleteRecord({ resource: 'messages', id, doneMessage: t('messages.deleted') }),
      },
    ];
  }

  function openPicker(): void {
    if (linkableDocuments.length > 0) setIsPickerOpen(true);
    else showErrorToast(t('messages.noDocuments'));
  }

  return (
    <Screen>
      <Header
        title={client.name}
        subtitle={client.portalEnabled ? t('messages.portalEnabled') : undefined}
        actions={
          client.mobile !== '' && (
            <IconButton
              icon="call-outline"
              label={t('clients.call')}
              color="onPrimary"
              onPress={() => call.start(client.mobile)}
            />
          )
        }
      />
      <ThreadBanners>
        <SyncBanner />
        {!client.portalEnabled && <Banner tone="warning" message={t('messages.portalDisabled')} />}
      </ThreadBanners>
      <MessageList
        messages={messages}
        emptyMessage={t(isReadOnly ? 'messages.emptyPreviewMessage' : 'messages.emptyThreadMessage')}
        listMenuItems={listMenuItems}
      />
      {!isReadOnly && (
        <MessageComposer onSend={(text) => sendMessage(clientId, text)} onAttach={openPicker} />
      )}
      {isPickerOpen && (
        <PickerSheet
          title={t('messages.attachDocument')}
          options={linkableDocuments.map(({ id, title, createdAt, sharedWithClient }) => ({
            id,
            label: title,
            description: joinValues(
              formatDate(toCairoDate(createdAt)),
              !sharedWithClient && t('messages.unsharedDocument'),
            ),
          }))}
          onPick={linkDocument}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedId !== null && <MessageEditSheet messageId={editedId} onClose={() => setEditedId(null)} />}
    </Screen>
  );
}
