import FileUp from 'lucide-react-native/icons/file-up';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { ActionChips } from './ActionChips';
import { ClockControls } from './ClockControls';
import { ControlGroup } from './ControlGroup';
import { SLEEP_STAGES } from '../../../src/domain/sleep/stages';
import { STAGE_LABELS } from '../../../src/ui/stage-labels';
import { stageColors } from '../../../src/ui/theme';
import exampleSamples from '../example-night.json';
import {
  injectStage,
  playGeneratedNight,
  playSampleFile,
  sleepWithoutStart,
} from '../night/night-actions';
import { MAX_FILE_SIZE_MB, pickSampleFile } from '../night/pick-sample-file';
import { useSimulator } from '../use-simulator';

const EXAMPLE_FILE = { name: 'example-night.json', text: JSON.stringify(exampleSamples) };

export function NightControls(): ReactNode {
  const simulator = useSimulator();
  const playPickedFile = async (): Promise<void> => {
    const file = await pickSampleFile();
    if (file) await playSampleFile(simulator, file);
  };

  return (
    <>
      <ControlGroup
        title="Inject a stage"
        description="Writes a sample to Health, and starts the night."
      >
        <ActionChips
          actions={SLEEP_STAGES.map((stage) => ({
            label: STAGE_LABELS[stage],
            dotColor: stageColors[stage],
            onPress: () => injectStage(simulator, stage),
          }))}
        />
      </ControlGroup>
      <ClockControls />
      <ControlGroup
        title="Replay stage samples"
        description={`A replay scenario, or a JSON list of samples with stage, start and end. One night, up to ${MAX_FILE_SIZE_MB} MB.`}
      >
        <ActionChips
          actions={[
            { label: 'Choose a file', icon: FileUp, onPress: playPickedFile },
            {
              label: 'Play the example',
              icon: Play,
              onPress: () => playSampleFile(simulator, EXAMPLE_FILE),
            },
          ]}
        />
      </ControlGroup>
      <ControlGroup
        title="Your own setup"
        description="Plays a generated night without adding a trial, a recipe or an alarm."
      >
        <ActionChips
          actions={[
            {
              label: 'Play with my setup',
              icon: Play,
              onPress: () => playGeneratedNight(simulator),
            },
            { label: 'Sleep without Start', onPress: () => sleepWithoutStart(simulator) },
          ]}
        />
      </ControlGroup>
    </>
  );
}
