import { useEffect, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import type { MenuItem } from '../../components/OptionsMenu';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { usePortalStore } from '../../hooks/usePortalStores';
import type { ThreadMessage } from '../messages/MessageBubble';
import { MessageComposer } from '../messages/MessageComposer';
import { MessageList } from '../messages/MessageList';
import { ThreadBanners } from '../messages/ThreadBanners';
import { useReadMarks } from '../messages/useReadMarks';
import { listPortalThread } from './portalThread';
import { usePortalView } from './usePortalView';

const UNSENT = { isOwn: true, isPending: true, isRead: false };

export function PortalMessagesScreen(): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const confirm = useConfirm();
  const view = usePortalView();
  const { unsentMessages, unreadIds, isSendRefused, queueMessage, deleteUnsentMessage, markMessagesRead } =
    usePortalStore((state) => state);
  const setThreadVisible = usePortalStore((state) => state.setThreadVisible);
  const isVisible = useReadMarks(unreadIds.length, markMessagesRead);
  useEffect(() => {
    setThreadVisible(isVisible);
    return () => setThreadVisible(false);
  }, [isVisible, setThreadVisible]);

  const deletion = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('messages.delete'),
      message: t('messages.deleteUnsentMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteUnsentMessage(id);
  });

  function listMenuItems({ id, isPending }: ThreadMessage): MenuItem[] {
    if (!isPending) return [];
    return [
      {
        icon: 'trash-outline',
        label: t('messages.delete'),
        isDestructive: true,
        onPress: () => deletion.start(id),
      },
    ];
  }

  return (
    <Screen>
      <Header title={t('portal.tabs.messages')} subtitle={view.snapshot.officeName} isRoot />
      <ThreadBanners>
        {view.banners}
        {isSendRefused && unsentMessages.length > 0 && (
          <Banner tone="warning" message={t('messages.refused')} />
        )}
      </ThreadBanners>
      <MessageList
        messages={[
          ...listPortalThread(formatter, view),
          ...unsentMessages.map(({ id, text, queuedAt }) => ({ ...UNSENT, id, text, time: queuedAt })),
        ]}
        emptyMessage={t('messages.emptyThreadMessage')}
        listMenuItems={listMenuItems}
      />
      <MessageComposer onSend={queueMessage} />
    </Screen>
  );
}
