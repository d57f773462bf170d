import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Heart from 'lucide-react-native/icons/heart';
import Lamp from 'lucide-react-native/icons/lamp';
import Minus from 'lucide-react-native/icons/minus';
import Watch from 'lucide-react-native/icons/watch';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExplanationRow } from './ExplanationRow';
import type {
  ReadinessCheck,
  ReadinessFix,
  ReadinessSubject,
} from '../../domain/readiness/readiness';
import { useServices } from '../../state/use-services';
import { Chip } from '../../ui/Chip';
import { Icon, type IconComponent } from '../../ui/Icon';
import { SectionHeader } from '../../ui/SectionHeader';
import { Separator } from '../../ui/Separator';
import { colors, sizes, spacing } from '../../ui/theme';

const SUBJECT_ICONS: Record<ReadinessSubject, IconComponent> = {
  alarm: AlarmClock,
  phoneBattery: BatteryCharging,
  health: Heart,
  watch: Watch,
  watchBattery: BatteryMedium,
  complication: CircleDot,
  devices: Lamp,
};

const STATUS_ICONS = {
  ready: { icon: Check, color: colors.climate },
  problem: { icon: CircleAlert, color: colors.alert },
  neutral: { icon: Minus, color: colors.tertiary },
};

interface CheckListProps {
  title: string;
  checks: readonly ReadinessCheck[];
}

export function CheckList({ title, checks }: CheckListProps): ReactNode {
  if (checks.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {checks.map((check, index) => (
        <Fragment key={check.subject}>
          {index > 0 && <Separator />}
          <ExplanationRow
            icon={SUBJECT_ICONS[check.subject]}
            color={check.status === 'problem' ? colors.alert : colors.secondary}
            title={check.title}
            detail={check.detail}
            trailing={<Icon {...STATUS_ICONS[check.status]} size={sizes.smallIcon} />}
            action={check.fix && <FixChip fix={check.fix} />}
          />
        </Fragment>
      ))}
    </View>
  );
}

function FixChip({ fix }: { fix: ReadinessFix }): ReactNode {
  const { phoneSystem } = useServices();
  switch (fix) {
    case 'systemSettings':
      return (
        <Chip
          label="Open Settings"
          trailingIcon={ArrowUpRight}
          onPress={() => phoneSystem.openSettings()}
        />
      );
    case 'alarm':
      return <Chip label="Open Alarm" onPress={() => router.navigate('/alarm')} />;
    case 'devices':
      return <Chip label="Open Devices" onPress={() => router.dismissTo('/devices')} />;
  }
}

const styles = StyleSheet.create({ section: { marginTop: spacing.md } });
