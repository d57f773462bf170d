import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAlarm } from './alarm-text';
import { DeliveryNotice } from './DeliveryNotice';
import { HapticOnlyCard } from './HapticOnlyCard';
import { NextRingLabel } from './NextRingLabel';
import { useAlarmDraft } from './use-alarm-draft';
import { useSaveAlarm } from './use-save-alarm';
import { WeekdayPicker } from './WeekdayPicker';
import {
  findAlarmError,
  formatTargetTime,
  getTargetMinuteOfDay,
  WINDOW_LENGTHS_MIN,
} from '../../domain/alarm/alarm';
import { useFormatter } from '../../state/use-formatter';
import { useNativeControls } from '../../state/use-native-controls';
import { Button } from '../../ui/Button';
import { navigateBack } from '../../ui/navigate-back';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

const WINDOW_OPTIONS = WINDOW_LENGTHS_MIN.map((windowMin: number) => ({
  value: windowMin,
  label: `${windowMin} min`,
  accessibilityLabel: `${windowMin} minutes`,
}));

export function AlarmEditor(): ReactNode {
  const { TimeWheel } = useNativeControls();
  const formatter = useFormatter();
  const saveAlarm = useSaveAlarm();
  const { draft, isSaved, updateDraft } = useAlarmDraft();
  const invalidField = findAlarmError(draft)?.details[0]?.path[0];

  const saveDraft = async (): Promise<void> => {
    if (await saveAlarm(draft)) navigateBack();
  };

  return (
    <Sheet
      title="Smart alarm"
      accessory={
        <Switch
          label="Alarm"
          value={draft.enabled}
          onChange={(enabled) => updateDraft({ enabled })}
        />
      }
      footer={
        <>
          {isSaved && <NextRingLabel />}
          <Button label="Save alarm" disabled={invalidField !== undefined} onPress={saveDraft} />
        </>
      }
      contentStyle={styles.content}
    >
      <DeliveryNotice />
      <Text variant="sectionTitle" color={colors.bodySerif}>
        {describeAlarm(draft, formatter)}
      </Text>
      <View style={styles.wheel}>
        <TimeWheel
          label="Wake by"
          minuteOfDay={getTargetMinuteOfDay(draft)}
          locale={formatter.options.locale}
          onChange={(minuteOfDay) => updateDraft({ targetTime: formatTargetTime(minuteOfDay) })}
        />
      </View>
      <SectionHeader title="Wake window" variant="rowTitle" style={styles.windowHeader} />
      <SegmentedControl
        label="Wake window"
        options={WINDOW_OPTIONS}
        value={draft.windowMin}
        onChange={(windowMin) => updateDraft({ windowMin })}
      />
      <WeekdayPicker
        weekdays={draft.weekdays}
        hasError={invalidField === 'weekdays'}
        onChange={(weekdays) => updateDraft({ weekdays })}
      />
      <HapticOnlyCard
        alarm={draft}
        isSaved={isSaved}
        onChange={(hapticOnly) => updateDraft({ hapticOnly })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  wheel: { flexGrow: 1, justifyContent: 'center', marginTop: spacing.sm },
  windowHeader: { minHeight: 36 },
});
