import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';
import { GoalStepper } from './GoalStepper';
import { NightSection } from './NightSection';
import { NotificationSection } from './NotificationSection';
import { SubscriptionCard } from './SubscriptionCard';
import { TRAINING_DATA_CREDIT } from '../../domain/staging/shipped-models';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { Toolbar } from '../../ui/Toolbar';

export function SettingsScreen(): ReactNode {
  return (
    <Screen toolbar={<Toolbar title="Settings" />}>
      <GoalStepper />
      <SubscriptionCard />
      <GeneralSection />
      <NightSection />
      <NotificationSection />
      <DataSection />
      <Text variant="note" color={colors.tertiary} style={styles.privacyNote}>
        There is no account, and no health data leaves your iPhone. Deleting here leaves Health
        untouched.
      </Text>
      <Text variant="caption" color={colors.tertiary} style={styles.credit}>
        {TRAINING_DATA_CREDIT}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: spacing.xxs },
  credit: { marginTop: spacing.xl },
});
