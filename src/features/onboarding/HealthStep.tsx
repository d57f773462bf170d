import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { StepArtwork } from './StepArtwork';
import { StepLayout, type StepProps } from './StepLayout';
import { useHealthAccess, useRecheckHealthAccess } from '../../state/use-health-access';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { AccessNotice } from '../../ui/AccessNotice';
import { IconLabel } from '../../ui/IconLabel';
import { colors, spacing } from '../../ui/theme';
import Lock from 'lucide-react-native/icons/lock';

export function HealthStep({ onBack, onContinue }: StepProps): ReactNode {
  const { healthAccess, phoneSystem } = useServices();
  const access = useHealthAccess();
  const recheckAccess = useRecheckHealthAccess();
  const runAction = useRunAction();
  // Before the prompt, Health has no data either.
  const [hasRequested, setHasRequested] = useState(false);
  const isConnected = hasRequested && access === 'receiving';
  const hasNoData = hasRequested && access !== 'receiving';

  const requestAccess = async (): Promise<void> => {
    await runAction('health_access_failed', () => healthAccess.requestAccess());
    setHasRequested(true);
  };

  return (
    <StepLayout
      step="health"
      onBack={onBack}
      artwork={<StepArtwork name="onboarding-health" />}
      title={isConnected ? 'Your sleep\nis connected' : 'Connect your sleep'}
      message="Sleep Home reads your stages, heart rate, HRV and wrist temperature from Health."
      button={{ label: 'Continue', onPress: hasRequested ? onContinue : requestAccess }}
      footnote={getFootnote(hasRequested, isConnected)}
    >
      {hasNoData ? (
        <AccessNotice
          subject="health"
          onOpenSettings={() => phoneSystem.openSettings()}
          onCheckAgain={recheckAccess}
          style={styles.notice}
        />
      ) : (
        <IconLabel
          icon={isConnected ? CircleCheck : Lock}
          iconColor={colors.climate}
          variant="label"
          color={colors.primary}
          isCentered
          style={styles.status}
        >
          {isConnected ? 'Receiving data from Health' : 'None of it leaves your iPhone'}
        </IconLabel>
      )}
    </StepLayout>
  );
}

function getFootnote(hasRequested: boolean, isConnected: boolean): string {
  if (!hasRequested) return 'Next, iOS asks which data to share.';
  return isConnected
    ? 'Wear your Apple Watch to bed.'
    : 'Sounds and the alarm still work without it.';
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.sm },
  status: { marginTop: spacing.md, marginBottom: spacing.xxl },
});
