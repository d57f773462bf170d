import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { isSubscribed } from '../../domain/subscription/entitlement';
import {
  describeSubscription,
  MANAGE_SUBSCRIPTION_URL,
  SUBSCRIPTION_NAME,
} from '../../domain/subscription/subscription-description';
import { useFormatter } from '../../state/use-formatter';
import { openPaywall } from '../../state/use-paywall-gate';
import { useServices } from '../../state/use-services';
import { Artwork } from '../../ui/Artwork';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/theme';

export function SubscriptionCard(): ReactNode {
  const { phoneSystem, subscription } = useServices();
  const state = useStore(subscription.store);
  const formatter = useFormatter();
  const canManage = isSubscribed(state.entitlement);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Artwork name="app-icon" fit="cover" style={styles.appIcon} />}
        title={SUBSCRIPTION_NAME}
        subtitle={describeSubscription(state, formatter)}
        accessibilityHint={
          canManage ? 'Opens your subscriptions in the App Store' : 'Shows the plans'
        }
        hasChevron
        onPress={() => (canManage ? phoneSystem.openUrl(MANAGE_SUBSCRIPTION_URL) : openPaywall())}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingVertical: 0 },
  row: { minHeight: 80 },
  appIcon: { width: 48, height: 48, borderRadius: 12 },
});
