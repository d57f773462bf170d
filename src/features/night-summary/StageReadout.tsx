import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordedStage } from '../../domain/sleep/stages';
import { LONG_STAGE_LABELS } from '../../ui/stage-labels';
import { Span, Text } from '../../ui/Text';
import { spacing, stageTextColors } from '../../ui/theme';

/** The readout must fit the two lines of the header that it replaces. */
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

interface StageReadoutProps {
  /** `null` where nothing was recorded. */
  stage: RecordedStage | null;
  time: string;
  detail: string;
}

export function StageReadout({ stage, time, detail }: StageReadoutProps): ReactNode {
  return (
    <View style={styles.readout}>
      <Text variant="sectionTitle" maxFontSizeMultiplier={1} {...SINGLE_LINE_PROPS}>
        {stage && <Span color={stageTextColors[stage]}>{LONG_STAGE_LABELS[stage]}</Span>}
        {stage ? `, ${time}` : time}
      </Text>
      <Text variant="note" maxFontSizeMultiplier={1.2} {...SINGLE_LINE_PROPS}>
        {detail || 'Nothing was recorded'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ readout: { marginBottom: spacing.sm } });
