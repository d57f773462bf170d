import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';

/** Says what each data type in the system's prompt is for. */
export function HealthDataCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <ListRow icon={Moon} title="Sleep stages" subtitle="For your score and your history." />
      <Separator />
      <ListRow icon={Heart} title="Heart rate" subtitle="To estimate your stage as you sleep." />
      <Separator />
      <ListRow
        icon={Activity}
        title="HRV and wrist temperature"
        subtitle="To compare a night with your usual."
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: spacing.sm, paddingVertical: 0 } });
