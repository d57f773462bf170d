import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayValue } from '../../ui/DisplayValue';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface MetricHeaderProps {
  title: string;
  subtitle: string;
  value: string;
  unit: string;
}

export function MetricHeader({ title, subtitle, value, unit }: MetricHeaderProps): ReactNode {
  return (
    <View accessible style={styles.header}>
      <View style={styles.titles}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="note">{subtitle}</Text>
      </View>
      <DisplayValue variant="displaySmall" value={value} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  titles: { flex: 1 },
});
