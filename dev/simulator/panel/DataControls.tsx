import ChartColumn from 'lucide-react-native/icons/chart-column';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionChips } from './ActionChips';
import { ControlGroup } from './ControlGroup';
import { SwitchList } from './SwitchList';
import { formatCount } from '../../../src/domain/format/text-format';
import { Button } from '../../../src/ui/Button';
import { colors } from '../../../src/ui/theme';
import { HISTORY_NIGHT_COUNT, loadHistory } from '../load-history';
import { openOnboardedApp } from '../set-up-app';
import { useSimulator, useSimulatorState } from '../use-simulator';

export function DataControls(): ReactNode {
  const simulator = useSimulator();
  const { phone, session } = simulator;
  const isDiskFull = useSimulatorState((state) => state.isDiskFull);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const showGeneratedHistory = async (): Promise<void> => {
    await openOnboardedApp(session);
    const nightCount = await loadHistory(session.services);
    session.openPath('/history');
    const message =
      nightCount === 0
        ? `History already has the last ${HISTORY_NIGHT_COUNT} nights.`
        : `Added ${formatCount(nightCount, 'night')} to History.`;
    simulator.showNotice({ message, isError: false });
  };

  return (
    <>
      <ControlGroup
        title="Past nights"
        description="Generated nights with stages, biometrics, device logs and weekly reports. Recorded nights are kept."
      >
        <Button
          variant="text"
          style={styles.button}
          label={`Load ${HISTORY_NIGHT_COUNT} nights`}
          icon={ChartColumn}
          onPress={() => simulator.runAction(showGeneratedHistory)}
        />
      </ControlGroup>
      <ControlGroup title="Faults">
        <SwitchList
          items={[
            {
              label: 'Full disk',
              description: 'Every write to the database fails',
              value: isDiskFull,
              onChange: (value) => Object.assign(phone.storage, { isDiskFull: value }),
            },
          ]}
        />
      </ControlGroup>
      <ControlGroup
        title="Start over"
        description="Deletes the app’s database, and resets the clock, the home, the watch and the subscription."
      >
        <ActionChips
          actions={
            isConfirmingReset
              ? [
                  { label: 'Cancel', onPress: () => setIsConfirmingReset(false) },
                  {
                    label: 'Delete and reset',
                    labelColor: colors.alert,
                    onPress: () => simulator.resetEverything(),
                  },
                ]
              : [
                  {
                    label: 'Reset everything',
                    icon: RotateCcw,
                    labelColor: colors.alert,
                    onPress: () => setIsConfirmingReset(true),
                  },
                ]
          }
        />
      </ControlGroup>
    </>
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.segmentSelected } });
