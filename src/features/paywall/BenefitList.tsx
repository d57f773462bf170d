import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lamp from 'lucide-react-native/icons/lamp';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

const BENEFITS = [
  { icon: Lamp, title: 'Recipes', detail: 'Lights and temperature follow your sleep' },
  { icon: AlarmClock, title: 'Smart alarm', detail: 'Wakes you in light sleep' },
  { icon: ChartLine, title: 'History and reports', detail: 'Every night, and a summary each week' },
  { icon: LayoutGrid, title: 'Widgets', detail: 'On your iPhone and your watch' },
];

/** Shown in place of the plans while they cannot be offered. */
export function BenefitList(): ReactNode {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} color={colors.trendFill} />
          <View style={styles.texts}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="note">{detail}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
