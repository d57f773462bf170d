import { Alert, type AlertButton } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IosTimeWheel } from './IosTimeWheel';
import { IosToastContainer } from './IosToastContainer';
import type { Dialog, NativeControls } from '../platform/native-controls';

function showDialog<Value>({
  title,
  message,
  actions,
  cancelLabel,
}: Dialog<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const buttons = actions.map(({ value, label, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    buttons.push({ text: cancelLabel, style: 'cancel', onPress: () => resolve(null) });
    Alert.alert(title, message, buttons, { userInterfaceStyle: 'dark' });
  });
}

export const iosNativeControls: NativeControls = {
  TimeWheel: IosTimeWheel,
  ScreenContainer: SafeAreaProvider,
  SheetContainer: SafeAreaProvider,
  ToastContainer: IosToastContainer,
  showDialog,
};
