import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSimulatorState } from '../use-simulator';

/** The app's views outlast a system screen that covers them, but not the app's process. */
export function AppWindow({ children }: PropsWithChildren): ReactNode {
  const isHidden = useSimulatorState(({ screen }) => screen !== 'app');
  const isTerminated = useSimulatorState((state) => state.isAppTerminated);
  return (
    <View aria-hidden={isHidden} style={styles.window}>
      {!isTerminated && children}
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
