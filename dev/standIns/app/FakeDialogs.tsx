import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { FONT_FAMILY } from '../../../src/constants/fonts';
import { LIGHT_COLORS } from '../../../src/constants/theme';
import type { Confirmation, Dialogs } from '../../../src/services/native/dialogs';

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export class FakeDialogs implements Dialogs {
  readonly store = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

  askConfirmation(confirmation: Confirmation): Promise<boolean> {
    const answer = new Promise<boolean>((resolve) =>
      this.store.setState({ dialog: { ...confirmation, resolve } }),
    );
    return answer.finally(() => this.store.setState({ dialog: null }));
  }
}

/** Draws the system's alert for `dialogs`. Render it beside the app. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const { dialog } = useStore(dialogs.store);
  if (dialog === null) return null;
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <View testID="dialog" style={styles.dialog}>
          <Text style={styles.title}>{dialog.title}</Text>
          <Text style={styles.message}>{dialog.message}</Text>
          {[true, false].map((isConfirmed) => (
            <Pressable key={String(isConfirmed)} role="button" onPress={() => dialog.resolve(isConfirmed)}>
              <Text style={styles.button}>{isConfirmed ? dialog.confirmLabel : dialog.cancelLabel}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 40, backgroundColor: LIGHT_COLORS.backdrop },
  dialog: { gap: 8, padding: 20, borderRadius: 20, backgroundColor: LIGHT_COLORS.surface },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 17, textAlign: 'center' },
  message: { fontFamily: FONT_FAMILY.regular, textAlign: 'center' },
  button: {
    padding: 8,
    fontFamily: FONT_FAMILY.semibold,
    textAlign: 'center',
    color: LIGHT_COLORS.primaryText,
  },
});
