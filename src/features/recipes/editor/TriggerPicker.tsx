import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftState } from './use-recipe-draft';
import { TRIGGER_STAGES, type TriggerStage } from '../../../domain/recipes/recipe';
import { Chip } from '../../../ui/Chip';
import { playHaptic } from '../../../ui/haptics';
import { SectionHeader } from '../../../ui/SectionHeader';
import { applyOpacity, colors, spacing, stageColors } from '../../../ui/theme';
import { TRIGGER_COLORS, TRIGGER_LABELS } from '../../../ui/triggers';

interface TriggerPickerProps extends Pick<DraftState, 'updateDraft'> {
  value: TriggerStage;
}

export const TriggerPicker = memo(function TriggerPicker({
  value,
  updateDraft,
}: TriggerPickerProps): ReactNode {
  return (
    <View>
      <SectionHeader title="When" />
      <View role="radiogroup" aria-label="When" style={styles.grid}>
        {TRIGGER_STAGES.map((trigger) => (
          <View key={trigger} style={styles.cell}>
            <TriggerChip
              trigger={trigger}
              isSelected={trigger === value}
              onPress={() => {
                playHaptic('selection');
                updateDraft({ triggerStage: trigger });
              }}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

interface TriggerChipProps {
  trigger: TriggerStage;
  isSelected: boolean;
  onPress: () => void;
}

function TriggerChip({ trigger, isSelected, onPress }: TriggerChipProps): ReactNode {
  const isStage = trigger !== 'asleep_onset' && trigger !== 'wake_window';
  const selectedStyle = {
    borderColor: TRIGGER_COLORS[trigger],
    backgroundColor: isStage ? applyOpacity(stageColors[trigger], 0.28) : colors.segmentSelected,
  };
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      label={TRIGGER_LABELS[trigger]}
      labelColor={isSelected ? colors.primary : colors.secondary}
      dotColor={isStage ? TRIGGER_COLORS[trigger] : undefined}
      onPress={onPress}
      style={[styles.chip, isSelected && selectedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  // Three to a row, or fewer with large text.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: spacing.xxs },
  chip: { paddingHorizontal: spacing.xxs, borderWidth: 1.5 },
});
