import type { Dialog } from '../../platform/native-controls';
import { useNativeControls } from '../../state/use-native-controls';
import { useRunAction } from '../../state/use-run-action';
import { useRuntime } from '../../state/use-runtime';

const CONFIRMATION_DIALOG: Dialog<boolean> = {
  title: 'Delete all your data?',
  message:
    'This removes your nights, recipes, alarm and settings from this iPhone, and can’t be undone. Health and your subscription stay as they are.',
  actions: [{ value: true, label: 'Delete', isDestructive: true }],
  cancelLabel: 'Cancel',
};

const FAILURE_DIALOG: Dialog<boolean> = {
  title: 'Your data wasn’t deleted',
  message: 'If your iPhone’s storage is full, free up some space first.',
  actions: [{ value: true, label: 'Try again', isDestructive: true }],
  cancelLabel: 'Cancel',
};

/** Returns a function that asks for confirmation and then returns the app to its first launch. */
export function useDeleteData(): () => Promise<void> {
  const runtime = useRuntime();
  const { showDialog } = useNativeControls();
  const runAction = useRunAction();

  const deleteAfterDialog = async (dialog: Dialog<boolean>): Promise<void> => {
    if (!(await showDialog(dialog))) return;
    const isDeleted = await runAction('delete_data_failed', () => runtime.deleteAllData());
    // Every attempt mounts the screens anew, which discards a toast but not a dialog.
    if (!isDeleted) await deleteAfterDialog(FAILURE_DIALOG);
  };

  return () => deleteAfterDialog(CONFIRMATION_DIALOG);
}
