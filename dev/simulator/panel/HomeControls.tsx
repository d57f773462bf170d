import type { ReactNode } from 'react';

import { ActionChips } from './ActionChips';
import { ControlGroup } from './ControlGroup';
import { DeviceList } from './DeviceList';
import { SwitchList } from './SwitchList';
import { formatCount } from '../../../src/domain/format/text-format';
import { addSampleDevices } from '../../fakes/sample-home';
import { addSecondHome, setHubPresent } from '../home-actions';
import { useSimulator, useSimulatorState } from '../use-simulator';

export function HomeControls(): ReactNode {
  const { phone } = useSimulator();
  const hasHub = useSimulatorState(({ world }) => world.homes.some((home) => home.hasHub));
  const hasSecondHome = useSimulatorState(({ world }) => world.homes.length > 1);
  const sceneCount = useSimulatorState(({ world }) => world.hubScenes.length);
  return (
    <>
      <ControlGroup
        title="Devices"
        description="A change here is a change by hand: it cancels a running ramp."
      >
        <DeviceList />
      </ControlGroup>
      <ControlGroup title="Homes">
        <SwitchList
          items={[
            {
              label: 'Home hub',
              description: `Holds ${formatCount(sceneCount, 'scene')} from the app`,
              value: hasHub,
              onChange: (value) => setHubPresent(phone, value),
            },
          ]}
        />
        <ActionChips
          actions={[
            {
              label: 'Add a second home',
              disabled: hasSecondHome,
              onPress: () => addSecondHome(phone),
            },
            { label: 'Restore devices', onPress: () => addSampleDevices(phone.home) },
          ]}
        />
      </ControlGroup>
    </>
  );
}
