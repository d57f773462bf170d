import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarizeWakeWindow } from './wake-summary';
import type { Timestamp } from '../../domain/time/timestamp';
import { useActiveNight } from '../../state/use-active-night';
import { useFormatter } from '../../state/use-formatter';
import { useNextWakeWindow } from '../../state/use-next-wake-window';
import { useSettings } from '../../state/use-settings';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Without colons and spaces. A longer value, such as `06:30–07:00`, would reach the moon. */
const MAX_FULL_SIZE_LENGTH = 7;

export function WakeWindowBlock({ now }: { now: Timestamp }): ReactNode {
  const nightStartAt = useActiveNight()?.startAt ?? null;
  const { goalMin } = useSettings();
  const { label, value, sentence } = summarizeWakeWindow(
    { ...useNextWakeWindow(now), now, goalMin, nightStartAt },
    useFormatter(),
  );

  return (
    <Touchable
      accessibilityHint="Opens the alarm"
      onPress={() => router.navigate('/alarm')}
      style={styles.block}
    >
      <View style={styles.labelRow}>
        <Text variant="secondary" color={colors.onImage} style={styles.label}>
          {label}
        </Text>
        <Icon icon={ChevronRight} color={colors.onImage} size={sizes.smallIcon} />
      </View>
      <FittedText
        variant="displayLarge"

        style={value.replace(/[: ]/g, '').length > MAX_FULL_SIZE_LENGTH && styles.longValue}
      >
        {value}
      </FittedText>
      <Text variant="secondary" color={colors.primary}>
        {sentence}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The moon is in the remaining width.
  block: { width: '88%', marginTop: spacing.md, gap: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1 },
  longValue: { fontSize: 53 },
});
