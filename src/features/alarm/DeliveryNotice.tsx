import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { NoticeCard } from '../../ui/NoticeCard';
import { spacing } from '../../ui/theme';

const NOTIFICATION_MESSAGE = 'A notification wakes you instead, and a muted iPhone silences it.';
const NOT_SCHEDULED_MESSAGE = 'Your iPhone can ring only while Sleep Home stays open.';

/** Explains why iOS does not hold the alarm as saved. Renders nothing when it does. */
export function DeliveryNotice(): ReactNode {
  const { alarmController, phoneSystem } = useServices();
  const { alarm, delivery, permission } = useStore(alarmController.store);
  const runAction = useRunAction();
  const consequence = delivery === 'failed' ? NOT_SCHEDULED_MESSAGE : NOTIFICATION_MESSAGE;

  if (permission === 'denied') {
    return (
      <NoticeCard
        title="Alarms aren’t allowed"
        message={`${consequence} Allow Alarms for Sleep Home in Settings.`}
        actions={[{ label: 'Open Settings', onPress: () => phoneSystem.openSettings() }]}
        style={styles.card}
      />
    );
  }
  if (delivery !== 'notification' && delivery !== 'failed') return null;

  const retrySave = (): Promise<boolean> =>
    runAction('alarm_save_failed', () => alarmController.saveAlarm(alarm));
  return (
    <NoticeCard
      title={alarm.enabled ? 'The alarm couldn’t be set' : 'The alarm couldn’t be removed'}
      message={alarm.enabled ? consequence : 'Your iPhone may still ring at the old time.'}
      actions={[{ label: 'Try again', onPress: retrySave }]}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.xs, marginBottom: spacing.md } });
