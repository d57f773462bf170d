import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useNativeControls } from './use-native-controls';

interface DiscardPromptOptions {
  hasChanges: boolean;
  /** Read when the screen closes, which can be after a save and before the next render. */
  isStored: () => boolean;
  message?: string;
}

/** Asks before any navigation, such as a swipe, closes a screen that has unsaved changes. */
export function useDiscardPrompt({ hasChanges, isStored, message }: DiscardPromptOptions): void {
  const { showDialog } = useNativeControls();
  const navigation = useNavigation();

  const confirmDiscard = async (): Promise<boolean | null> =>
    isStored() ||
    showDialog({
      title: 'Discard your changes?',
      message,
      actions: [{ value: true, label: 'Discard', isDestructive: true }],
      cancelLabel: 'Keep editing',
    });

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
