import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasStartedNight } from '../../database/repositories/night-repository';
import { nightsTable } from '../../database/schema/nights';
import type { ReadinessInput } from '../../domain/readiness/readiness';
import { summarizeReadiness } from '../../domain/readiness/summarize-readiness';
import { useActiveNight } from '../../state/use-active-night';
import { useDatabaseQuery } from '../../state/use-database-query';
import { useFormatter } from '../../state/use-formatter';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** The line is fixed above the button, where larger text would leave no room to scroll. */
const MAX_FONT_SCALE = 1.4;
const ICON_SIZE = 15;

export function ReadinessLine({ readiness }: { readiness: ReadinessInput }): ReactNode {
  const { icon, color, text } = useLineContent(readiness);
  return (
    <Touchable
      accessibilityHint="Shows what will happen tonight"
      onPress={() => router.navigate('/readiness')}
      style={styles.line}
    >
      <Icon icon={icon} color={color} size={ICON_SIZE} />
      <Text
        variant="note"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon icon={ChevronRight} color={colors.tertiary} size={ICON_SIZE} />
    </Touchable>
  );
}

function useLineContent(readiness: ReadinessInput): {
  icon: IconComponent;
  color: string;
  text: string;
} {
  const { hasProblem, text } = summarizeReadiness(readiness, useFormatter());
  const isNightActive = useActiveNight() !== null;
  const { data: hasStartedBefore = true } = useDatabaseQuery({
    key: ['hasStartedNight'],
    tables: [nightsTable],
    read: hasStartedNight,
  });

  const hint = { icon: Info, color: colors.climate };
  if (isNightActive) return { ...hint, text: 'Only the bedside screen keeps iPhone awake.' };
  if (hasProblem) return { icon: CircleAlert, color: colors.alert, text };
  if (!hasStartedBefore) return { ...hint, text: 'Leave your iPhone open and charging tonight.' };
  return { icon: CircleCheck, color: colors.climate, text };
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  text: { flexShrink: 1, marginLeft: 6, marginRight: 2 },
});
