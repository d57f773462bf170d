import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTimelineSteps } from './offer-description';
import type { Plan } from '../../domain/subscription/plan';
import { useCurrentMinute } from '../../state/use-current-minute';
import { useFormatter } from '../../state/use-formatter';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';

const STEP_ICONS = { unlock: LockOpen, cancel: CalendarCheck, charge: CreditCard };
const BADGE_SIZE = 34;
const BADGE_ICON_SIZE = 17;
/** Three dates must fit one line of the narrowest phone. */
const MAX_FONT_SCALE = 1.5;

/** What happens today, by when to cancel, and when the plan is charged. */
export function BillingTimeline({ plan }: { plan: Plan }): ReactNode {
  const steps = listTimelineSteps(plan, useCurrentMinute(), useFormatter());
  return (
    <View style={styles.timeline}>
      {steps.map(({ type, title, detail }, index) => (
        <View key={type} accessible style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.connector, index > 0 && styles.visibleConnector]} />
            <View style={[styles.badge, index === 0 && styles.currentBadge]}>
              <Icon
                icon={STEP_ICONS[type]}
                size={BADGE_ICON_SIZE}
                color={index === 0 ? colors.onSelected : colors.primary}
              />
            </View>
            <View style={[styles.connector, index < steps.length - 1 && styles.visibleConnector]} />
          </View>
          <Text
            variant="label"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row' },
  step: { flex: 1, gap: 2 },
  track: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.xxs },
  connector: { flex: 1, height: 1 },
  visibleConnector: { backgroundColor: colors.segmentSelected },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.buttonSecondary,
  },
  currentBadge: { backgroundColor: colors.selected },
  text: { paddingHorizontal: spacing.xxs },
});
