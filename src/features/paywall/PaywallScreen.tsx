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
/** Fractions of the screen's width, with which the sky scales. */
const SKY_OFFSET_RATIOS = { regular: -0.47, compact: -0.62 };
/** The margin above the title at `REFERENCE_HEIGHT`. It takes half of any extra height. */
const HEADER_MARGIN = 74;
const MAX_HEADER_MARGIN = 126;
const REFERENCE_HEIGHT = 852;

export function PaywallScreen(): ReactNode {
  useLeaveWhenSubscribed();
  const { width, height } = useSafeAreaFrame();
  const isCompact = height < REGULAR_MIN_HEIGHT;
  const marginTop = isCompact
    ? spacing.xs
    : Math.min(HEADER_MARGIN + (height - REFERENCE_HEIGHT) / 2, MAX_HEADER_MARGIN);

  return (
    <Screen
      backdrop="sky-night"
      backdropOffset={width * SKY_OFFSET_RATIOS[isCompact ? 'compact' : 'regular']}
      toolbar={<Toolbar leadingButton="close" />}
    >
      <View style={[styles.header, isCompact && styles.compactHeader, { marginTop }]}>
        <Text variant="note" font="semibold" color={colors.selected} align="center">
          {SUBSCRIPTION_NAME}
        </Text>
        <Text variant="displaySmall" role="heading" align="center">
          Let the room do&nbsp;the&nbsp;rest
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
  header: { gap: 6, marginBottom: spacing.xl },
  compactHeader: { gap: 2, marginBottom: spacing.sm },
  summary: { lineHeight: 22 },
});
