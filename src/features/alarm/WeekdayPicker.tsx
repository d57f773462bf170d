import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWeekdays, listOrderedWeekdays } from './alarm-text';
import type { Weekday } from '../../domain/time/local-time';
import { useFormatter } from '../../state/use-formatter';
import { playHaptic } from '../../ui/haptics';
import { IconLabel } from '../../ui/IconLabel';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Seven circles must fit one line of the narrowest phone. */
const MAX_FONT_SCALE = 1.5;

interface WeekdayPickerProps {
  weekdays: readonly Weekday[];
  hasError: boolean;
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ weekdays, hasError, onChange }: WeekdayPickerProps): ReactNode {
  const formatter = useFormatter();

  const toggleWeekday = (weekday: Weekday): void => {
    playHaptic('selection');
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday].sort());
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Repeat"
        variant="rowTitle"
        detail={describeWeekdays(weekdays, formatter)}
        style={styles.header}
      />
      <View role="group" aria-label="Repeat" style={styles.days}>
        {listOrderedWeekdays(formatter.options.locale.firstWeekday).map((weekday) => (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatter.formatWeekday(weekday)}
            aria-checked={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, weekdays.includes(weekday) && styles.selectedDay]}
          >
            <Text
              variant={weekdays.includes(weekday) ? 'rowTitle' : 'body'}
              color={weekdays.includes(weekday) ? colors.primary : colors.tertiary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatter.formatWeekday(weekday, 'narrowWeekday')}
            </Text>
          </Touchable>
        ))}
      </View>
      {hasError && (
        <IconLabel icon={CircleAlert} color={colors.alert} style={styles.error}>
          Choose at least one day.
        </IconLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs, marginBottom: spacing.lg },
  header: { minHeight: 40 },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  selectedDay: { backgroundColor: colors.segmentSelected, borderColor: colors.switchOn },
  error: { marginTop: spacing.xs },
});
