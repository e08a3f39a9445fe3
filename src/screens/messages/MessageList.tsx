import { toCairoDate } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { MenuSheet, type MenuItem } from '../../components/OptionsMenu';
import { Pill } from '../../components/Pill';
import { ScreenContent } from '../../components/ScreenList';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { MessageBubble, type ThreadMessage } from './MessageBubble';

interface MessageListProps {
  /** Oldest first. */
  messages: readonly ThreadMessage[];
  emptyMessage: string;
  /** Returns the menu items of a message, apart from copying it. */
  listMenuItems?: (message: ThreadMessage) => MenuItem[];
}

/** An inverted list, so that it opens at the newest message and stays there when the keyboard opens. */
export function MessageList({ messages, emptyMessage, listMenuItems }: MessageListProps): ReactElement {
  const { t, formatRelativeDate, formatDateTime } = useFormatter();
  const today = useToday();
  const copyText = useCopyText();
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const menuMessage = messages.find(({ id }) => id === menuMessageId);
  const newestFirst = [...messages].reverse();

  if (messages.length === 0) {
    return (
      <ScreenContent>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('messages.emptyThreadTitle')}
          message={emptyMessage}
        />
      </ScreenContent>
    );
  }

  function renderMessage(message: ThreadMessage, previous: ThreadMessage | undefined): ReactElement {
    const date = toCairoDate(message.time);
    return (
      <View>
        {(previous === undefined || toCairoDate(previous.time) !== date) && (
          <Row style={styles.date}>
            <Pill tone="neutral" label={formatRelativeDate(date, today)} />
          </Row>
        )}
        <MessageBubble message={message} onOpenMenu={() => setMenuMessageId(message.id)} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        inverted
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderMessage(item, newestFirst[index + 1])}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuMessage && (
        <MenuSheet
          title={formatDateTime(menuMessage.time)}
          items={[
            {
              icon: 'copy-outline',
              label: t('common.copy'),
              onPress: () => copyText(menuMessage.text || (menuMessage.link?.title ?? '')),
            },
            ...(listMenuItems?.(menuMessage) ?? []),
          ]}
          onClose={() => setMenuMessageId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  date: { justifyContent: 'center', marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
