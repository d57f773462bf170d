import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BodySection } from './BodySection';
import { DeviceLog } from './DeviceLog';
import { MissingSleepNotice } from './MissingSleepNotice';
import { createNightFormatter } from './night-formatter';
import { NightChart } from './NightChart';
import { NightHero } from './NightHero';
import { NightNotes } from './NightNotes';
import { ScoreSection } from './ScoreSection';
import { StageTotals } from './StageTotals';
import { createTimeAxis } from './time-axis';
import type { NightSummary } from './use-night-summary';
import { getNightInterval } from '../../domain/sleep/night';
import { useFormatter } from '../../state/use-formatter';
import { useIsUnlocked, usePaywallGate } from '../../state/use-paywall-gate';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/theme';
import { useLayoutWidth } from '../../ui/use-layout-width';

/** Each section decides whether the night has anything for it to show. */
export function NightSummaryContent({ summary }: { summary: NightSummary }): ReactNode {
  const { night } = summary;
  const phoneFormatter = useFormatter();
  const formatter = useMemo(
    () => createNightFormatter(night, phoneFormatter),
    [night, phoneFormatter],
  );
  const { width, onLayout } = useLayoutWidth();
  const axis = createTimeAxis(getNightInterval(night), width, formatter);
  const hasReports = useIsUnlocked('weeklyReports');
  const openPath = usePaywallGate('weeklyReports');

  return (
    <View onLayout={onLayout} style={styles.sections}>
      <NightHero summary={summary} formatter={formatter} />
      <ScoreSection night={night} />
      <MissingSleepNotice night={night} />
      <NightChart summary={summary} axis={axis} formatter={formatter} />
      <StageTotals summary={summary} />
      <NightNotes summary={summary} formatter={formatter} />
      <BodySection summary={summary} axis={axis} formatter={formatter} />
      <DeviceLog summary={summary} formatter={formatter} />
      <Button
        label="Weekly reports"
        variant="secondary"
        icon={hasReports ? undefined : Lock}
        onPress={() => openPath('/reports')}
        style={styles.reportsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { flexGrow: 1, gap: layout.sectionGap },
  reportsButton: { marginTop: 'auto' },
});
