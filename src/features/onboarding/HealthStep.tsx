import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { HealthDataCard } from './HealthDataCard';
import { StepArtwork } from './StepArtwork';
import { StepLayout, type StepProps } from './StepLayout';
import { useAccessNotice } from '../../state/use-access-notice';
import { useHealthAccess } from '../../state/use-health-access';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { AccessNotice } from '../../ui/AccessNotice';
import { IconLabel } from '../../ui/IconLabel';
import { colors, spacing } from '../../ui/theme';

const STEP_TEXTS = {
  explaining: { title: 'Connect your sleep', footnote: 'Next, iOS asks which data to share.' },
  no_data: { title: 'Connect your sleep', footnote: 'Sounds and the alarm still work without it.' },
  receiving: { title: 'Your sleep\nis connected', footnote: 'Wear your Apple Watch to bed.' },
};

export function HealthStep({ onBack, onContinue }: StepProps): ReactNode {
  const { healthAccess } = useServices();
  const result = useHealthAccess() === 'receiving' ? 'receiving' : 'no_data';
  const accessNotice = useAccessNotice('health');
  const runAction = useRunAction();
  // Health returns no data before its prompt either, so the access alone does not tell the phase.
  const [hasRequested, setHasRequested] = useState(false);
  const phase = hasRequested ? result : 'explaining';

  const requestAccess = async (): Promise<void> => {
    await runAction('health_access_failed', () => healthAccess.requestAccess());
    setHasRequested(true);
  };

  return (
    <StepLayout
      step="health"
      onBack={onBack}
      artwork={<StepArtwork name="onboarding-health" />}
      message="Sleep Home reads your stages, heart rate, HRV and wrist temperature from Health."
      button={{ label: 'Continue', onPress: hasRequested ? onContinue : requestAccess }}
      {...STEP_TEXTS[phase]}
    >
      {phase === 'explaining' && <HealthDataCard />}
      {phase === 'no_data' && (
        <AccessNotice
          {...accessNotice}

          style={styles.notice}
        />
      )}
      {phase === 'receiving' && (
        <IconLabel
          icon={CircleCheck}
          iconColor={colors.climate}
          variant="rowTitle"
          color={colors.primary}
          isCentered
          style={styles.status}
        >
          Receiving data from Health
        </IconLabel>
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.sm },
  status: { marginTop: spacing.md, marginBottom: spacing.xxl },
});
