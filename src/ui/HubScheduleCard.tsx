import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HouseWifi from 'lucide-react-native/icons/house-wifi';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { IconLabel } from './IconLabel';
import { ListRow } from './ListRow';
import { Separator } from './Separator';
import { Switch } from './Switch';
import { Text } from './Text';
import { colors, spacing } from './theme';

const TITLE = 'Home hub backup';

export interface HubScheduleCardProps {
  isEnabled: boolean;
  isAvailable: boolean;
  /** Why the hub cannot run the recipes, or `null` if it can. */
  problem: string | null;
  onChange: (isEnabled: boolean) => unknown;
  style?: StyleProp<ViewStyle>;
}

export function HubScheduleCard({
  isEnabled,
  isAvailable,
  problem,
  onChange,
  style,
}: HubScheduleCardProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      <ListRow
        icon={HouseWifi}
        title={TITLE}
        subtitle="For when your iPhone is locked"
        trailing={
          <Switch
            label={TITLE}
            value={isEnabled}
            disabled={!isEnabled && !isAvailable}
            onChange={onChange}
          />
        }
      />
      <Separator style={styles.separator} />
      {problem === null ? (
        <Text variant="note">
          Your hub {isEnabled ? 'runs' : 'can run'} each recipe once, at your usual times. It skips
          Awake recipes, and lights only go off until your wake window.
        </Text>
      ) : (
        <IconLabel
          icon={CircleAlert}
          iconColor={isEnabled ? colors.alert : colors.secondary}
          style={styles.problem}
        >
          {problem}
        </IconLabel>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  separator: { marginBottom: spacing.sm },
  problem: { gap: 15, paddingLeft: 2 },
});
