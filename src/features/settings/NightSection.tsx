import { router } from 'expo-router';
import Lamp from 'lucide-react-native/icons/lamp';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { describePersonalModel } from './personal-model-text';
import { SettingsSection } from './SettingsSection';
import { useNightLightLamps } from '../../state/use-night-light-lamps';
import { useServices } from '../../state/use-services';
import { ListRow } from '../../ui/ListRow';
import { NightLightPicker } from '../../ui/NightLightPicker';

export function NightSection(): ReactNode {
  const modelText = useStore(useServices().personalModel.store, describePersonalModel);
  return (
    <SettingsSection title="At night">
      <NightLightRow />
      <ListRow icon={Sparkles} title="Live stage estimate" subtitle={modelText} />
    </SettingsSection>
  );
}

function NightLightRow(): ReactNode {
  const { lamps, selectedLamp, selectLamp } = useNightLightLamps();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasLamps = lamps.length > 0;
  return (
    <>
      <ListRow
        icon={Lamp}
        title="Night light"
        subtitle={hasLamps ? undefined : 'First choose a dimmable light in Devices'}
        value={hasLamps ? (selectedLamp?.name ?? 'Choose') : undefined}
        hasChevron
        onPress={() => (hasLamps ? setIsPickerOpen(true) : router.dismissTo('/devices'))}
      />
      {isPickerOpen && (
        <NightLightPicker
          lamps={lamps}
          selectedLamp={selectedLamp}
          onSelect={selectLamp}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
