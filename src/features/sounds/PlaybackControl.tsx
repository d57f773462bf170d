import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SOUND_LABELS } from '../../domain/sounds/sound-session';
import { isSoundActive } from '../../services/sounds/sound-player';
import { useServices } from '../../state/use-services';
import { Button } from '../../ui/Button';
import { IconLabel } from '../../ui/IconLabel';
import { colors, spacing } from '../../ui/theme';

const FAILURE_MESSAGE = 'Couldn’t play. If you’re on a call, try again after it.';

export function PlaybackControl(): ReactNode {
  const { soundPlayer } = useServices();
  const sound = useStore(soundPlayer.store, (state) => state.session.sound);
  const status = useStore(soundPlayer.store, (state) => state.status);
  const isPlaying = isSoundActive(status);

  useEffect(() => {
    if (status === 'failed') AccessibilityInfo.announceForAccessibility(FAILURE_MESSAGE);
  }, [status]);

  return (
    <>
      {status === 'failed' && (
        <IconLabel icon={CircleAlert} color={colors.alert} isCentered style={styles.notice}>
          {FAILURE_MESSAGE}
        </IconLabel>
      )}
      {status === 'interrupted' && (
        <IconLabel icon={Info} isCentered style={styles.notice}>
          Paused for a call or another app’s audio.
        </IconLabel>
      )}
      <Button
        label={`${isPlaying ? 'Pause' : 'Play'} ${SOUND_LABELS[sound].toLowerCase()}`}
        icon={isPlaying ? Pause : Play}
        // Not awaited, so that Pause stays available while the sound loads.
        onPress={() => void (isPlaying ? soundPlayer.pauseSound() : soundPlayer.playSound())}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
