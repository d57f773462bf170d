import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Wallpaper } from './Wallpaper';
import { Chip } from '../../../src/ui/Chip';
import { Text } from '../../../src/ui/Text';
import { SETTINGS_URL } from '../../fakes/fake-phone-system';
import { AccessSwitches } from '../panel/AccessSwitches';
import { ControlGroup } from '../panel/ControlGroup';
import { useSimulator, useSimulatorState } from '../use-simulator';

/** Stands in for the app that a link opens. Sleep Home is in the background meanwhile. */
export function ExternalScreen(): ReactNode {
  const simulator = useSimulator();
  const url = useSimulatorState((state) => state.openedUrl);
  const title = url === SETTINGS_URL ? 'iPhone Settings' : 'External link';
  return (
    <Wallpaper label={title}>
      <Chip
        label="Back to Sleep Home"
        icon={ChevronLeft}
        onPress={() => simulator.runAction(() => simulator.session.openApp())}
        style={styles.backButton}
      />
      <Text variant="title" role="heading">
        {title}
      </Text>
      {url === SETTINGS_URL ? (
        <ControlGroup title="Allow Sleep Home to access">
          <AccessSwitches />
        </ControlGroup>
      ) : (
        <ControlGroup title="An iPhone would now open">
          <Text variant="secondary" selectable>
            {url}
          </Text>
        </ControlGroup>
      )}
    </Wallpaper>
  );
}

const styles = StyleSheet.create({ backButton: { alignSelf: 'flex-start' } });
