import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '../../domain/subscription/plan';
import { PLAN_LABELS } from '../../domain/subscription/subscription-description';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const RADIO_SIZE = 22;

interface PlanCardProps {
  plan: Plan;
  benefits: string;
  isSelected: boolean;
  isCompact: boolean;
  onSelect: () => void;
}

/** The billed price is the largest text on the card, as App Review requires. */
export function PlanCard({
  plan,
  benefits,
  isSelected,
  isCompact,
  onSelect,
}: PlanCardProps): ReactNode {
  const { name, period } = PLAN_LABELS[plan.id];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${plan.displayPrice} per ${period}`, benefits].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[styles.card, isCompact && styles.compactCard, isSelected && styles.selectedCard]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Check color={colors.onSelected} size={14} strokeWidth={3} />}
      </View>
      <View style={styles.content}>
        <View style={styles.column}>
          <Text variant="rowTitle">{name}</Text>
          {benefits !== '' && <Text variant="note">{benefits}</Text>}
        </View>
        <View style={styles.priceColumn}>
          <Text variant={isSelected ? 'displaySmall' : 'summaryTitle'} font="serif" align="right">
            {plan.displayPrice}
          </Text>
          <Text variant="note" align="right">
            per {period}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.separator,
  },
  compactCard: { minHeight: 63, paddingTop: 2, paddingBottom: spacing.xxs },
  selectedCard: { borderColor: colors.selected, backgroundColor: colors.cardOnSheet },
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.switchOn,
  },
  selectedRadio: { borderColor: colors.selected, backgroundColor: colors.selected },
  // A long price or large text moves the price to its own line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  column: { flexGrow: 1, flexBasis: 130 },
  priceColumn: { flexShrink: 1, marginLeft: 'auto' },
});
