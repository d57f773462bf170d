import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, type ChipProps } from '../../../src/ui/Chip';
import { useSimulator } from '../use-simulator';

interface Action extends ChipProps {
  /** An error that it throws becomes the panel's notice. */
  onPress: () => unknown;
}

export function ActionChips({ actions }: { actions: readonly Action[] }): ReactNode {
  const simulator = useSimulator();
  return (
    <View style={styles.row}>
      {actions.map(({ onPress, ...props }) => (
        <Chip
          key={props.label}
          onPress={() => simulator.runAction(onPress)}
          style={styles.chip}
          {...props}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 10 },
});
