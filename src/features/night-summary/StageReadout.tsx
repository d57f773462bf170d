import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordedStage } from '../../domain/sleep/stages';
import { FittedText } from '../../ui/FittedText';
import { LONG_STAGE_LABELS } from '../../ui/stage-labels';
import { Span } from '../../ui/Text';
import { spacing, stageTextColors } from '../../ui/theme';

interface StageReadoutProps {
  /** `null` where nothing was recorded. */
  stage: RecordedStage | null;
  time: string;
  detail: string;
}

/** Fits the two lines of the header that it replaces. */
export function StageReadout({ stage, time, detail }: StageReadoutProps): ReactNode {
  return (
    <View style={styles.readout}>
      <FittedText variant="sectionTitle">
        {stage && <Span color={stageTextColors[stage]}>{LONG_STAGE_LABELS[stage]}</Span>}
        {stage ? `, ${time}` : time}
      </FittedText>
      <FittedText variant="note">{detail || 'Nothing was recorded'}</FittedText>
    </View>
  );
}

const styles = StyleSheet.create({ readout: { marginBottom: spacing.sm } });
