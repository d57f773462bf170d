import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeNightRow } from './describe-night-row';
import { useFormatter } from '../../state/use-formatter';
import { useLastNight } from '../../state/use-last-night';
import { Card } from '../../ui/Card';
import { Hypnogram } from '../../ui/Hypnogram';
import { Icon } from '../../ui/Icon';
import { ScoreRing } from '../../ui/ScoreRing';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function LatestNightCard(): ReactNode {
  const formatter = useFormatter();
  const { data: lastNight } = useLastNight();
  if (!lastNight) return null;

  const { night, segments } = lastNight;
  const { title, subtitle, status, spokenLabel } = describeNightRow(night, formatter);
  return (
    <Touchable aria-label={spokenLabel} onPress={() => router.navigate(`/night/${night.id}`)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <ScoreRing score={night.score} size="medium" />
          <View style={styles.labels}>
            <Text variant="label">{title}</Text>
            <Text variant="displaySmall">{subtitle}</Text>
            {status !== null && <Text variant="note">{status}</Text>}
          </View>
          <Icon icon={ChevronRight} size={sizes.smallIcon} />
        </View>
        {segments.length > 0 && <Hypnogram segments={segments} variant="medium" />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
