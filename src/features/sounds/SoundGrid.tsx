import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SoundTile } from './SoundTile';
import { SOUNDS } from '../../domain/sounds/sound-session';
import { isSoundActive } from '../../services/sounds/sound-player';
import { useServices } from '../../state/use-services';
import { playHaptic } from '../../ui/haptics';
import { layout } from '../../ui/theme';

const ROWS = [SOUNDS.slice(0, 2), SOUNDS.slice(2, 4), SOUNDS.slice(4)];

/** The tiles share the height that the controls leave, so a small phone needs no scrolling. */
export function SoundGrid(): ReactNode {
  const { soundPlayer } = useServices();
  const selectedSound = useStore(soundPlayer.store, (state) => state.session.sound);
  const status = useStore(soundPlayer.store, (state) => state.status);

  return (
    <View role="radiogroup" aria-label="Sounds" style={styles.grid}>
      {ROWS.map((sounds) => (
        <View key={sounds.join()} style={styles.row}>
          {sounds.map((sound) => (
            <SoundTile
              key={sound}
              sound={sound}
              status={sound === selectedSound ? status : null}
              onPress={() => {
                playHaptic('selection');
                const isPlaying = sound === selectedSound && isSoundActive(status);
                return isPlaying ? soundPlayer.pauseSound() : soundPlayer.playSound(sound);
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: layout.gridGap },
  row: { flexGrow: 1, flexDirection: 'row', gap: layout.gridGap },
});
