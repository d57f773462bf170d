import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Plane from 'lucide-react-native/icons/plane';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { AlarmReadiness, ReadinessInput } from '../../domain/readiness/readiness';
import { useActiveNight } from '../../state/use-active-night';
import { useServices } from '../../state/use-services';
import { useSoundSummary } from '../../state/use-sound-summary';
import { Chip, type ChipProps } from '../../ui/Chip';
import { playHaptic } from '../../ui/haptics';
import { colors, layout, spacing } from '../../ui/theme';

export function TonightChips({ readiness }: { readiness: ReadinessInput }): ReactNode {
  const { awaySwitch } = useServices();
  const sound = useSoundSummary();
  const { alarm, isAway, mappedDevices } = readiness;
  // A night keeps the choice with which it started.
  const canSetAway = useActiveNight() === null && (isAway || mappedDevices.length > 0);
  const chipStyle = [styles.chip, canSetAway && styles.justifiedChip];

  const toggleAway = (): void => {
    playHaptic('selection');
    awaySwitch.setAway(!isAway);
  };

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      <Chip {...getAlarmChip(alarm)} onPress={() => router.navigate('/alarm')} style={chipStyle} />
      <Chip
        icon={sound.icon}
        label={sound.label}
        aria-label={sound.isPlaying ? `Sound: ${sound.label}` : sound.label}
        onPress={() => router.navigate('/sound')}
        style={chipStyle}
      />
      {canSetAway && (
        <Chip
          role="switch"
          aria-label="Away tonight"
          aria-checked={isAway}
          icon={Plane}
          label="Away"
          variant={isAway ? 'prominent' : 'outlined'}
          onPress={toggleAway}
          style={chipStyle}
        />
      )}
    </ScrollView>
  );
}

function getAlarmChip(alarm: AlarmReadiness | null): Pick<ChipProps, 'icon' | 'label'> {
  if (!alarm) return { icon: AlarmClockOff, label: 'Set alarm' };
  return alarm.hapticOnly
    ? { icon: Watch, label: 'Silent alarm' }
    : { icon: AlarmClock, label: 'Alarm on' };
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -layout.screenMargin },
  row: { flexGrow: 1, gap: 6, paddingHorizontal: layout.screenMargin },
  chip: { borderColor: colors.separator },
  // Three chips span the margins of every phone.
  justifiedChip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
