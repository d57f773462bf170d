import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { Night } from '../../domain/sleep/night';
import { useFormatter } from '../../state/use-formatter';
import { useNativeControls } from '../../state/use-native-controls';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigate-back';
import { showSuccessToast } from '../../ui/toasts';

export function NightMenu({ night }: { night: Night }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { nightRecorder } = useServices();
  const { showDialog } = useNativeControls();
  const formatter = useFormatter();
  const runAction = useRunAction();
  const noun = night.state === 'nap' ? 'nap' : 'night';
  if (night.state === 'active') return null;

  const confirmDeletion = async (): Promise<void> => {
    const choice = await showDialog({
      title: `Delete this ${noun}?`,
      message:
        'It leaves your history for good, along with its device log. Your data in Health stays as it is.',
      actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (choice === null) return;
    // Leaving first keeps the not-found state from showing before the transition.
    navigateBack();
    const isDeleted = await runAction('night_delete_failed', () =>
      nightRecorder.deleteNight(night.id),
    );
    if (isDeleted) showSuccessToast(`The ${noun} was deleted`);
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={formatter.formatDate(night.wakeDate, 'withYear')}
          options={[{ value: 'delete', label: `Delete ${noun}`, icon: Trash, isDestructive: true }]}
          onSelect={confirmDeletion}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
