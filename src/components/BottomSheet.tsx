import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';
import { Expanded, Row } from './Layout';
import { ToastHost } from './ToastHost';

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 180;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, which hold a list. */
  hasOwnList?: boolean;
}

/** Open for as long as it is mounted. A sheet that opens over another must be one of its children, for iOS. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
  hasOwnList = false,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const { top } = useSafeAreaInsets();
  // The modal itself is not animated: iOS cannot present one while another is still sliding out.
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: top + SPACING.sm }]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[styles.sheet, hasOwnList && styles.fullHeight, { transform: [{ translateY }] }]}
        >
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Expanded>
              <AppText role="heading" size="lg" weight="bold" maxScale={1.4}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText size="xs" color="textSecondary" maxScale={1.4}>
                  {subtitle}
                </AppText>
              ) : null}
            </Expanded>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          <BottomBar>{footer}</BottomBar>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.xl,
      borderTopRightRadius: RADIUS.xl,
      backgroundColor: colors.surface,
    },
    fullHeight: { flex: 1 },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: SPACING.sm,
      borderRadius: RADIUS.full,
      backgroundColor: colors.border,
    },
    header: {
      paddingStart: SPACING.lg,
      paddingEnd: SPACING.xs,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.sm,
    },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  }),
);
