import { toCairoTime } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, IconTile, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SHADOW, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../hooks/useTheme';

const STATUS_ICONS = { pending: 'time-outline', sent: 'checkmark', read: 'checkmark-done' } satisfies Record<
  string,
  IconName
>;

export interface DocumentLink {
  title: string;
  description?: string;
  /** Undefined when the document cannot be opened. */
  onOpen?: () => void;
}

/** A message as either side of a thread shows it. */
export interface ThreadMessage {
  id: string;
  text: string;
  time: number;
  isOwn: boolean;
  isPending: boolean;
  isRead: boolean;
  link?: DocumentLink;
}

function getStatus({ isPending, isRead }: ThreadMessage): keyof typeof STATUS_ICONS {
  if (isPending) return 'pending';
  return isRead ? 'read' : 'sent';
}

export function MessageBubble({
  message,
  onOpenMenu,
}: {
  message: ThreadMessage;
  onOpenMenu: () => void;
}): ReactElement {
  const { text, time, isOwn, link } = message;
  const status = getStatus(message);
  const styles = useStyles();
  const { t, formatTime } = useFormatter();
  const color = isOwn ? 'onPrimary' : 'text';
  const mutedColor = isOwn ? 'onPrimaryMuted' : 'textMuted';
  const statusLabel = t(`messages.statuses.${status}`);

  return (
    <Touchable
      onPress={link?.onOpen ?? onOpenMenu}
      onLongPress={onOpenMenu}
      style={[styles.bubble, isOwn ? styles.own : styles.received]}
    >
      {link && (
        <Row>
          <IconTile name={link.onOpen ? 'document-text-outline' : 'eye-off-outline'} />
          <View style={styles.shrinkable}>
            <AppText weight="bold" color={color}>
              {link.title}
            </AppText>
            {link.description ? (
              <AppText size="xs" color={mutedColor}>
                {link.description}
              </AppText>
            ) : null}
          </View>
        </Row>
      )}
      {text !== '' && <AppText color={color}>{text}</AppText>}
      <Row gap="xs">
        <AppText size="xs" color={mutedColor} style={styles.shrinkable}>
          {status === 'pending' ? statusLabel : formatTime(toCairoTime(time))}
        </AppText>
        {isOwn && (
          <View role="img" aria-label={statusLabel} aria-hidden={status === 'pending'}>
            <Icon name={STATUS_ICONS[status]} size={16} color={mutedColor} />
          </View>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '82%',
      marginBottom: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.lg,
    },
    own: { alignSelf: 'flex-end', backgroundColor: colors.primary },
    received: { alignSelf: 'flex-start', backgroundColor: colors.surface, boxShadow: SHADOW.low },
    shrinkable: { flexShrink: 1 },
  }),
);
