import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BiometricChart } from './BiometricChart';
import type { SectionProps } from './section-props';
import { WristTemperatureChart } from './WristTemperatureChart';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { spacing } from '../../ui/theme';

export function BodySection(props: SectionProps): ReactNode {
  const { summary, axis } = props;
  const { night, heartRate, hrv, baselines } = summary;
  const hasBiometrics = heartRate.length > 0 || hrv.length > 0 || night.wristTemp !== null;
  if (!hasBiometrics && night.state !== 'complete') return null;

  return (
    <View>
      <SectionHeader title="Your body" />
      <View style={styles.charts}>
        {night.avgHr !== null && heartRate.length > 0 && (
          <BiometricChart
            metric="heartRate"
            readings={heartRate}
            average={night.avgHr}
            baseline={baselines.avgHr}
            axis={axis}
          />
        )}
        {night.hrv !== null && hrv.length > 0 && (
          <BiometricChart
            metric="hrv"
            readings={hrv}
            average={night.hrv}
            baseline={baselines.hrv}
            axis={axis}
          />
        )}
        <WristTemperatureChart {...props} />
      </View>
      {!hasBiometrics && (
        <ListRow
          title="No heart rate or temperature"
          subtitle="They appear when you sleep with your watch on and Sleep Home may read them in Health."
          leading={<IconTile icon={HeartPulse} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ charts: { gap: spacing.xl } });
