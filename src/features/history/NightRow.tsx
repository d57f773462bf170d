import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeNightRow } from './describe-night-row';
import { StageBar } from './StageBar';
import type { Night } from '../../domain/sleep/night';
import { useFormatter } from '../../state/use-formatter';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const NightRow = memo(function NightRow({ night }: { night: Night }): ReactNode {
  const { title, subtitle, status, spokenLabel } = describeNightRow(night, useFormatter());
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => router.navigate(`/night/${night.id}`)}
      style={styles.row}
    >
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="secondary" font="medium" color={colors.primary}>
            {title}
          </Text>
          <Text variant="note">{subtitle}</Text>
        </View>
        {(night.state === 'complete' || night.state === 'nap') && <StageBar night={night} />}
      </View>
      {status !== null && (
        <Text variant="note" align="right" style={styles.status}>
          {status}
        </Text>
      )}
      {night.score !== null && (
        <Text variant="summaryTitle" font="serifLight" align="right" style={styles.score}>
          {night.score}
        </Text>
      )}
      <Icon icon={ChevronRight} size={sizes.smallIcon} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  // With large text, the bar moves below the labels.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  labels: { minWidth: 104 },
  status: { minWidth: 40, maxWidth: '45%' },
  score: { minWidth: 40 },
});
