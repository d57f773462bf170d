import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../state/use-services';
import { ACCESS_NOTICES } from '../../ui/AccessNotice';
import { Chip } from '../../ui/Chip';
import { IconLabel } from '../../ui/IconLabel';
import { Span, Text } from '../../ui/Text';
import { bedsideColors, layout, radii, spacing } from '../../ui/theme';

/** Has no "Check again": returning from Settings checks, and so does each sample that arrives. */
export function NoDataCard(): ReactNode {
  const { phoneSystem } = useServices();
  const { title, settingsPath } = ACCESS_NOTICES.health;
  return (
    <View role="alert" style={styles.card}>
      <IconLabel icon={CircleAlert} variant="rowTitle" color={bedsideColors.buttonText}>
        {title}
      </IconLabel>
      <Text variant="note" color={bedsideColors.text}>
        No recipe runs without it. Sounds and the alarm still work. Wear your watch, and allow
        access in{' '}
        <Span font="medium" color={bedsideColors.clock}>
          {settingsPath}
        </Span>
      </Text>
      <Chip
        label="Open Settings"
        labelColor={bedsideColors.buttonText}
        trailingIcon={ArrowUpRight}
        onPress={() => phoneSystem.openSettings()}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginHorizontal: layout.screenMargin,
    marginTop: spacing.sm,
    padding: layout.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: bedsideColors.outline,
  },
  action: { marginTop: spacing.xxs, backgroundColor: bedsideColors.button },
});
