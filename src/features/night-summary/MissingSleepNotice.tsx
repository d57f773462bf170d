import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getNightInterval, type Night } from '../../domain/sleep/night';
import { isTooShortForNight } from '../../domain/sleep/night-lifecycle';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { NoticeCard } from '../../ui/NoticeCard';
import { colors, spacing } from '../../ui/theme';
import { showErrorToast, showInfoToast } from '../../ui/toasts';

const NOTICES = {
  processing: {
    title: 'Your stages are on their way',
    message:
      'Your watch sends them to Health a little after you get up. Keep it near your iPhone, and your score appears here by itself.',
  },
  noHealthData: {
    title: 'Nothing is arriving from Health',
    message:
      'Check that Sleep Home may read Sleep and Heart Rate, and that sleep tracking is on for your watch.',
  },
  tooShort: {
    title: 'This night ended within an hour',
    message: 'A score needs an hour of sleep. This night adds nothing to your sleep debt.',
  },
  tooLittleSleep: {
    title: 'Was your watch on and charged?',
    message:
      'This night adds nothing to your sleep debt. If more sleep reaches Health later, it is scored then.',
  },
};

/** Explains a processing or incomplete night, and offers what can still complete it. */
export function MissingSleepNotice({ night }: { night: Night }): ReactNode {
  const { healthAccess, healthSync, phoneSystem } = useServices();
  const hasNoHealthData = useStore(healthAccess.store, ({ access }) => access === 'no_data');
  const runAction = useRunAction();
  const noticeName = selectNotice(night, hasNoHealthData);
  if (!noticeName) return null;

  const checkHealth = (): Promise<boolean> =>
    runAction('health_sync_failed', async () => {
      const result = await healthSync.syncNow();
      if (result.isOk()) showInfoToast('Up to date with Health');
      else showErrorToast('Health didn’t answer. Please try again.');
    });
  const actions = [
    ...(noticeName === 'noHealthData'
      ? [{ label: 'Open Settings', onPress: () => phoneSystem.openSettings() }]
      : []),
    ...(noticeName === 'tooShort' ? [] : [{ label: 'Check now', onPress: checkHealth }]),
  ];
  return (
    <NoticeCard
      icon={Watch}
      iconColor={colors.secondary}
      actions={actions}
      style={styles.card}
      {...NOTICES[noticeName]}
    />
  );
}

function selectNotice(night: Night, hasNoHealthData: boolean): keyof typeof NOTICES | null {
  if (night.state !== 'processing' && night.state !== 'incomplete') return null;
  if (isTooShortForNight(getNightInterval(night))) return 'tooShort';
  if (hasNoHealthData) return 'noHealthData';
  return night.state === 'processing' ? 'processing' : 'tooLittleSleep';
}

const styles = StyleSheet.create({ card: { marginTop: -spacing.xs } });
