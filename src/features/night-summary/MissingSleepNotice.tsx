import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getNightInterval, type Night } from '../../domain/sleep/night';
import { isTooShortForNight } from '../../domain/sleep/night-lifecycle';
import { useAccessNotice } from '../../state/use-access-notice';
import { useHealthAccess } from '../../state/use-health-access';
import { useRunAction } from '../../state/use-run-action';
import { useServices } from '../../state/use-services';
import { AccessNotice } from '../../ui/AccessNotice';
import { NoticeCard } from '../../ui/NoticeCard';
import { colors, spacing } from '../../ui/theme';
import { showErrorToast, showInfoToast } from '../../ui/toasts';

const NOTICES = {
  processing: {
    title: 'Your stages are on their way',
    message:
      'Your watch sends them to Health a little after you get up. Keep it near your iPhone, and your score appears here by itself.',
  },
  tooShort: {
    title: 'This night ended within an hour',
    message: 'A score needs an hour of sleep. This night adds nothing to your sleep debt.',
  },
  incomplete: {
    title: 'Was your watch on and charged?',
    message:
      'This night adds nothing to your sleep debt. If more sleep reaches Health later, it is scored then.',
  },
};

/** Explains a processing or incomplete night, and offers what can still complete it. */
export function MissingSleepNotice({ night }: { night: Night }): ReactNode {
  const { healthSync } = useServices();
  const healthAccess = useHealthAccess();
  const accessNotice = useAccessNotice('health');
  const runAction = useRunAction();
  if (night.state !== 'processing' && night.state !== 'incomplete') return null;

  const cardProps = { icon: Watch, iconColor: colors.secondary, style: styles.card };
  if (isTooShortForNight(getNightInterval(night))) {
    return <NoticeCard {...cardProps} {...NOTICES.tooShort} />;
  }
  if (healthAccess === 'no_data') {
    return (
      <AccessNotice
        {...accessNotice}

        style={styles.card}
      />
    );
  }

  const syncHealth = (): Promise<boolean> =>
    runAction('health_sync_failed', async () => {
      const result = await healthSync.syncNow();
      if (result.isOk()) showInfoToast('Up to date with Health');
      else showErrorToast('Health didn’t answer. Please try again.');
    });
  return (
    <NoticeCard
      {...cardProps}
      {...NOTICES[night.state]}
      actions={[{ label: 'Check now', onPress: syncHealth }]}
    />
  );
}

const styles = StyleSheet.create({ card: { marginTop: -spacing.xs } });
