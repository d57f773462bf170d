import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { FirstNightCard } from './FirstNightCard';
import { countFoundDevices } from './found-devices';
import { HomeResult } from './HomeResult';
import { StepArtwork } from './StepArtwork';
import { StepLayout, type StepProps } from './StepLayout';
import { formatCount } from '../../domain/format/text-format';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';

export function HomeStep({ onBack, onContinue }: StepProps): ReactNode {
  const { deviceRegistry } = useServices();
  const deviceCount = useStore(deviceRegistry.store, ({ access, devices }) =>
    access === 'granted' ? countFoundDevices(devices) : 0,
  );
  const runAction = useRunAction();
  const [hasRequested, setHasRequested] = useState(
    () => deviceRegistry.store.getState().access !== 'undetermined',
  );

  const requestAccess = async (): Promise<void> => {
    await runAction('home_access_failed', () => deviceRegistry.requestAccess());
    setHasRequested(true);
  };

  return (
    <StepLayout
      step="home"
      onBack={onBack}
      artwork={<StepArtwork name="onboarding-home" />}
      button={
        hasRequested
          ? { label: 'Go to Tonight', onPress: onContinue }
          : { label: 'Continue', onPress: requestAccess }
      }
      {...getStepText(hasRequested, deviceCount)}
    >
      {hasRequested && (
        <>
          <HomeResult />
          <FirstNightCard />
        </>
      )}
    </StepLayout>
  );
}

function getStepText(
  hasRequested: boolean,
  deviceCount: number,
): { title: string; message: string; footnote: string } {
  if (!hasRequested) {
    return {
      title: 'Connect\nyour bedroom',
      message:
        'Sleep Home works with the lights, thermostat and fan in your Home app. Nothing changes until you start a night.',
      footnote: 'Next, iOS asks for access to your home.',
    };
  }
  if (deviceCount === 0) {
    return {
      title: 'No devices yet',
      message: 'You can connect them at any time.',
      footnote: 'Sounds and the alarm still work without them.',
    };
  }
  return {
    title: 'Your bedroom\nis connected',
    message: `We found ${formatCount(deviceCount, 'device')}. Nothing changes until\u00a0you start a night.`,
    footnote: 'You choose which ones take part in Devices.',
  };
}
