import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNLOCK_LABEL } from '../../domain/subscription/subscription-description';
import { openPaywall } from '../../state/use-paywall-gate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ReportThumbnail } from '../../ui/ReportThumbnail';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

export function HistoryOffer(): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="sectionTitle" role="heading" style={styles.title}>
          See how your nights add up
        </Text>
        <Icon icon={Lock} />
      </View>
      <ListRow
        title="Score trends"
        subtitle="Over 7, 30 and 90 days"
        leading={<IconTile icon={ChartSpline} color={colors.trendFill} />}
      />
      <ListRow
        title="Every past night"
        subtitle="Already saved on this iPhone"
        leading={<IconTile icon={CalendarDays} color={colors.trendFill} />}
      />
      <ListRow
        title="Weekly reports"
        subtitle="Three things to try, each Monday"
        leading={<ReportThumbnail />}
      />
      <Button label={UNLOCK_LABEL} onPress={() => openPaywall()} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xxs,
  },
  title: { flex: 1 },
  button: { marginTop: spacing.sm },
});
