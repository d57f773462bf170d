import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { PaywallContent } from './PaywallContent';
import { PaywallLinks } from './PaywallLinks';
import { useLeaveWhenSubscribed } from './use-leave-when-subscribed';
import { SUBSCRIPTION_NAME } from '../../domain/subscription/subscription-description';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { Toolbar } from '../../ui/Toolbar';

/** A shorter screen gets less sky and tighter spacing, so that the offer fits without scrolling. */
const REGULAR_MIN_HEIGHT = 840;
const SKY_OFFSETS = { regular: -180, compact: -232 };

export function PaywallScreen(): ReactNode {
  useLeaveWhenSubscribed();
  const isCompact = useSafeAreaFrame().height < REGULAR_MIN_HEIGHT;

  return (
    <Screen
      backdrop="sky-night"
      backdropOffset={isCompact ? SKY_OFFSETS.compact : SKY_OFFSETS.regular}
      toolbar={<Toolbar leadingButton="close" />}
    >
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        <Text variant="note" font="semibold" color={colors.selected} align="center">
          {SUBSCRIPTION_NAME}
        </Text>
        <Text variant="displaySmall" role="heading" align="center">
          Let the room do the rest
        </Text>
        <Text variant="secondary" align="center" style={styles.summary}>
          Recipes, the smart alarm, full history, score&nbsp;details, weekly reports and widgets.
        </Text>
      </View>
      <PaywallContent isCompact={isCompact} />
      <PaywallLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, marginTop: 74, marginBottom: spacing.xl },
  compactHeader: { gap: 2, marginTop: spacing.xs, marginBottom: spacing.sm },
  summary: { lineHeight: 22 },
});
