import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { Dialog } from '../../src/platform/native-controls';
import { Button } from '../../src/ui/Button';
import { Text } from '../../src/ui/Text';
import { colors, radii, shadows, spacing } from '../../src/ui/theme';

interface OpenDialog extends Dialog<unknown> {
  /** `null` cancels. */
  closeDialog: (actionIndex: number | null) => void;
}

const dialogStore = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function showBrowserDialog<Value>(dialog: Dialog<Value>): Promise<Value | null> {
  dialogStore.getState().dialog?.closeDialog(null);
  return new Promise((resolve) => {
    const closeDialog = (actionIndex: number | null): void => {
      dialogStore.setState({ dialog: null });
      resolve(actionIndex === null ? null : (dialog.actions[actionIndex]?.value ?? null));
    };
    dialogStore.setState({ dialog: { ...dialog, closeDialog } });
  });
}

/** Stands in for the iOS alert. */
export function BrowserDialogHost(): ReactNode {
  const { dialog } = useStore(dialogStore);
  if (!dialog) return null;
  const { title, message, actions, cancelLabel, closeDialog } = dialog;

  return (
    <Modal transparent onRequestClose={() => closeDialog(null)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <View style={styles.texts}>
            <Text variant="button">{title}</Text>
            {message !== undefined && <Text variant="secondary">{message}</Text>}
          </View>
          {actions.map(({ label, isDestructive }, index) => (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? 'destructive' : 'text'}
              onPress={() => closeDialog(index)}
              style={styles.button}
            />
          ))}
          <Button
            label={cancelLabel}
            variant="text"
            onPress={() => closeDialog(null)}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 300,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.cardOnSheet,
    boxShadow: shadows.topHighlight,
  },
  texts: { gap: spacing.xs, padding: spacing.xs, paddingBottom: spacing.sm },
  button: { minHeight: 48, backgroundColor: colors.fill },
});
