import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { ReadinessLine } from './ReadinessLine';
import type { ReadinessInput } from '../../domain/readiness/readiness';
import { useActiveNight } from '../../state/use-active-night';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { Button } from '../../ui/Button';
import { playHaptic } from '../../ui/haptics';

export function TonightFooter({ readiness }: { readiness: ReadinessInput }): ReactNode {
  const { nightController } = useServices();
  const isNightActive = useActiveNight() !== null;
  const runAction = useRunAction();

  const startNight = (): Promise<boolean> => {
    playHaptic('impact');
    return runAction('night_start_failed', () => nightController.startNight());
  };

  return (
    <>
      <ReadinessLine readiness={readiness} />
      {isNightActive ? (
        <Button label="Back to bedside" icon={Moon} onPress={() => router.navigate('/bedside')} />
      ) : (
        <Button label="Start night" icon={Moon} onPress={startNight} />
      )}
    </>
  );
}
