import Volume from 'lucide-react-native/icons/volume';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPercent } from '../../domain/format/text-format';
import { useServices } from '../../state/use-services';
import { Icon } from '../../ui/Icon';
import { Slider } from '../../ui/Slider';
import { spacing } from '../../ui/theme';

const STEP_PERCENT = 2;

export function VolumeControl(): ReactNode {
  const { soundPlayer } = useServices();
  const percent = useStore(soundPlayer.store, (state) => Math.round(state.session.volume * 100));

  return (
    <View style={styles.row}>
      <Icon icon={Volume} />
      <Slider
        label="Volume"
        valueText={formatPercent(percent)}
        value={percent}
        min={0}
        max={100}
        step={STEP_PERCENT}
        onChange={(nextPercent) => void soundPlayer.setVolume(nextPercent / 100)}
        style={styles.slider}
      />
      <Icon icon={Volume2} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  slider: { flex: 1 },
});
