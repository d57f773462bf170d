import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { describeTarget } from './alarm-text';
import { useCurrentMinute } from '../../state/use-current-minute';
import { useFormatter } from '../../state/use-formatter';
import { useServices } from '../../state/use-services';
import { IconLabel } from '../../ui/IconLabel';
import { colors, spacing } from '../../ui/theme';

/** The label is fixed above the button, where larger text would leave no room to scroll. */
const MAX_FONT_SCALE = 1.4;

/** Says "set" only for system alarms that were read back. */
export function NextRingLabel(): ReactNode {
  const { delivery, nextWindow } = useStore(useServices().alarmController.store);
  const formatter = useFormatter();
  const now = useCurrentMinute();
  if (delivery !== 'system' || !nextWindow) return null;

  return (
    <IconLabel
      icon={CircleCheck}
      iconColor={colors.climate}
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.label}
    >
      Set for {describeTarget(nextWindow.targetAt, now, formatter)}
    </IconLabel>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: spacing.xs } });
