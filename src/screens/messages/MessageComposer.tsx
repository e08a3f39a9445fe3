import { clientMessageSchema, parseInput } from '@dosseh/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { AppTextInput, InputBox } from '../../components/form/InputBox';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { createThemedStyles } from '../../hooks/useTheme';

const MAX_INPUT_HEIGHT = 140;

interface MessageComposerProps {
  /** When it rejects, the composer shows the cause and keeps the text. */
  onSend: (text: string) => Promise<void>;
  onAttach?: () => void;
}

export function MessageComposer({ onSend, onAttach }: MessageComposerProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const bottomClearance = useBottomClearance() - SPACING.sm;
  const paddingBottom = useIsKeyboardVisible() ? SPACING.sm : bottomClearance;
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  const sending = useAction(
    async () => {
      setErrorMessage(null);
      await onSend(parseInput(clientMessageSchema.shape.text, text));
      // Keeps what was typed while the message was being stored.
      setText((currentText) => (currentText.startsWith(text) ? currentText.slice(text.length) : ''));
    },
    (message) => setErrorMessage(message),
  );

  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom }]}>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <Row gap="sm" style={styles.row}>
        {onAttach && <IconButton icon="attach" label={t('messages.attachDocument')} onPress={onAttach} />}
        <InputBox style={styles.box}>
          <AppTextInput
            multiline
            aria-label={t('messages.placeholder')}
            placeholder={t('messages.placeholder')}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </InputBox>
        <Touchable
          aria-label={t('messages.send')}
          disabled={!hasText}
          onPress={sending.start}
          style={styles.send}
        >
          <View style={styles.mirrored}>
            <Icon name="send" color="onPrimary" />
          </View>
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: { alignItems: 'flex-end' },
    box: { flex: 1, borderRadius: RADIUS.xl },
    input: { maxHeight: MAX_INPUT_HEIGHT, textAlignVertical: 'center' },
    send: { alignItems: 'center', borderRadius: RADIUS.full, backgroundColor: colors.primary },
    mirrored: { transform: [{ scaleX: -1 }] },
  }),
);
