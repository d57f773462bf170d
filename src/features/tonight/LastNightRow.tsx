import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLastNight } from './last-night-text';
import type { Timestamp } from '../../domain/time/timestamp';
import { useFormatter } from '../../state/use-formatter';
import { useLastNight } from '../../state/use-last-night';
import { useIsUnlocked } from '../../state/use-paywall-gate';
import { Hypnogram } from '../../ui/Hypnogram';
import { Icon } from '../../ui/Icon';
import { ScoreRing } from '../../ui/ScoreRing';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function LastNightRow({ now }: { now: Timestamp }): ReactNode {
  const { data, isPending, isError, refetch } = useLastNight();
  const formatter = useFormatter();
  const hasScoreParts = useIsUnlocked('scoreBreakdown');

  if (isPending) return <View style={styles.row} />;
  if (isError) {
    return (
      <Touchable onPress={() => refetch()} style={styles.row}>
        <ScoreRing score={null} size="small" />
        <View style={styles.body}>
          <RowLabels label="Last night couldn’t be loaded" value="Try again" />
        </View>
      </Touchable>
    );
  }
  if (!data) {
    return (
      <View accessible style={styles.row}>
        <ScoreRing score={null} size="small" />
        <View style={styles.body}>
          <RowLabels label="Your first night" value="Your score arrives in the morning" />
        </View>
      </View>
    );
  }

  const { night, segments } = data;
  return (
    <Touchable onPress={() => router.navigate(`/night/${night.id}`)} style={styles.row}>
      <ScoreRing score={night.score} parts={hasScoreParts ? night.scoreParts : null} size="small" />
      <View style={styles.body}>
        <RowLabels {...describeLastNight(night, now, formatter)} />
        {night.state === 'complete' && (
          <Hypnogram segments={segments} variant="compact" style={styles.hypnogram} />
        )}
      </View>
      <Icon icon={ChevronRight} size={sizes.smallIcon} />
    </Touchable>
  );
}

function RowLabels({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.labels}>
      <Text variant="note">{label}</Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  labels: { flexGrow: 1, maxWidth: '100%' },
  hypnogram: { width: 100 },
});
