import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lamp from 'lucide-react-native/icons/lamp';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNightLightLamps } from '../../state/use-night-light-lamps';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { Icon, type IconComponent } from '../../ui/Icon';
import { navigateBack } from '../../ui/navigate-back';
import { NightLightPicker } from '../../ui/NightLightPicker';
import { Text } from '../../ui/Text';
import { bedsideColors, radii, spacing } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

const CIRCLE_SIZE = 52;
/** Five controls must fit one line of the narrowest phone. */
const MAX_FONT_SCALE = 1.4;

export function BedsideControls(): ReactNode {
  const { isBedsideClockHidden } = useSettings();
  const updateSettings = useUpdateSettings();
  const { lamps, selectedLamp, selectLamp } = useNightLightLamps();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.controls}>
      <Control
        icon={ChevronLeft}
        label="Back"
        aria-label="Back to the app"
        onPress={navigateBack}
      />
      <Control icon={AudioLines} label="Sound" onPress={() => router.navigate('/sound')} />
      <Control icon={AlarmClock} label="Alarm" onPress={() => router.navigate('/alarm')} />
      {lamps.length > 1 && (
        <Control
          icon={Lamp}
          label="Lamp"
          accessibilityHint="Chooses the night light"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <Control
        icon={isBedsideClockHidden ? Eye : EyeOff}
        label="Clock"
        aria-label={isBedsideClockHidden ? 'Show clock' : 'Hide clock'}
        onPress={() => updateSettings({ isBedsideClockHidden: !isBedsideClockHidden })}
      />
      {isPickerOpen && (
        <NightLightPicker
          lamps={lamps}
          selectedLamp={selectedLamp}
          onSelect={selectLamp}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

function Control({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconComponent; label: string }): ReactNode {
  return (
    <Touchable style={styles.control} {...props}>
      <View style={styles.circle}>
        <Icon icon={icon} color={bedsideColors.buttonText} />
      </View>
      <Text variant="note" color={bedsideColors.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  control: { alignItems: 'center', gap: 6 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: bedsideColors.button,
  },
});
