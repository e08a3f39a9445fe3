import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useAppLock } from '../../hooks/useAppLock';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../hooks/useTheme';

/** Covers open sheets too. iOS cannot present a modal beside one that is already open. */
function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

/** `children` stay mounted while the app is locked, so that a form keeps its typed text. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const { isLocked, isConcealed, unlockApp } = useAppLock();
  const unlocking = useAction(unlockApp);
  const isCovered = isLocked || isConcealed;

  const promptOnLock = useEffectEvent(() => {
    Keyboard.dismiss();
    unlocking.start();
  });
  useEffect(() => {
    if (isLocked) promptOnLock();
  }, [isLocked]);

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={[styles.content, isCovered && styles.covered]}>
        {children}
      </View>
      {isCovered && (
        <WindowOverlay>
          <Column gap="xl" style={styles.cover}>
            <Logo size={88} />
            {isLocked && (
              <>
                <AppText role="heading" size="xl" weight="bold" color="onPrimary" isCentered>
                  {t('security.lockedTitle')}
                </AppText>
                <Button
                  variant="tinted"
                  icon="finger-print"
                  label={t('security.unlock')}
                  onPress={unlocking.start}
                  style={styles.button}
                />
              </>
            )}
          </Column>
        </WindowOverlay>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { flex: 1 },
    covered: { opacity: 0 },
    cover: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.huge,
      backgroundColor: colors.header,
    },
    button: { alignSelf: 'stretch', borderWidth: 1, borderColor: colors.primaryText },
  }),
);
