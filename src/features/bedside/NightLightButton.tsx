import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lamp from 'lucide-react-native/icons/lamp';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BedsideButton } from './BedsideButton';
import { NIGHT_LIGHT_DURATION_MS } from '../../domain/devices/night-light';
import { MINUTE_MS } from '../../domain/time/duration';
import { useNightLightLamps } from '../../state/use-night-light-lamps';
import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';
import { playHaptic } from '../../ui/haptics';
import { NightLightPicker } from '../../ui/NightLightPicker';
import { bedsideColors, sizes } from '../../ui/theme';

/** Renders nothing without Home access or a mapped lamp that dims. */
export function NightLightButton(): ReactNode {
  const { deviceRegistry, nightLight } = useServices();
  const isOn = useStore(nightLight.store, ({ status }) => status === 'on');
  const hasFailed = useStore(nightLight.store, (state) => state.hasFailed);
  const isAccessDenied = useStore(deviceRegistry.store, ({ access }) => access === 'denied');
  const { lamps, selectedLamp, selectLamp } = useNightLightLamps();
  const { nightLightDeviceId } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (isAccessDenied || lamps.length === 0) return null;

  // Among several lamps, the default could be the ceiling light or a partner's lamp.
  const needsChoice = !selectedLamp || (nightLightDeviceId === null && lamps.length > 1);
  const handlePress = (): void => {
    playHaptic('impact');
    if (needsChoice && !isOn) setIsPickerOpen(true);
    else nightLight.toggleLight();
  };
  const turnOnLamp = async (deviceId: string): Promise<void> => {
    if (await selectLamp(deviceId)) nightLight.toggleLight();
  };

  return (
    <>
      <BedsideButton
        role="switch"
        aria-checked={isOn}
        icon={hasFailed ? CircleAlert : Lamp}
        label={isOn ? 'Night light on' : 'Night light'}
        caption={getCaption(selectedLamp?.name ?? 'The lamp', { isOn, hasFailed })}
        onPress={handlePress}
        style={[styles.button, isOn && styles.activeButton]}
      />
      {isPickerOpen && (
        <NightLightPicker
          lamps={lamps}
          selectedLamp={null}
          onSelect={turnOnLamp}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function getCaption(lampName: string, state: { isOn: boolean; hasFailed: boolean }): string | null {
  if (state.hasFailed) return `${lampName} didn’t respond`;
  return state.isOn
    ? `${lampName} turns off after ${NIGHT_LIGHT_DURATION_MS / MINUTE_MS} min`
    : null;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.largeButton,
    borderColor: bedsideColors.button,
    backgroundColor: bedsideColors.button,
  },
  activeButton: { borderColor: bedsideColors.text },
});
