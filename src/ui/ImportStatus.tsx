import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from './IconLabel';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { colors, spacing } from './theme';
import { formatCount } from '../domain/format/text-format';

interface ImportStatusProps {
  status: 'idle' | 'importing' | 'paused' | 'failed' | 'finished';
  /** 0 to 1. */
  progress: number;
  nightCount: number;
}

/** The progress or the outcome of "Import past nights". */
export function ImportStatus({ status, progress, nightCount }: ImportStatusProps): ReactNode {
  switch (status) {
    case 'idle':
      return null;
    case 'importing':
    case 'paused':
      return (
        <View style={styles.progress}>
          <View style={styles.labels}>
            <Text variant="label">
              {status === 'paused' ? 'Paused until you unlock' : 'Importing from Health'}
            </Text>
            {nightCount > 0 && (
              <Text variant="note">{formatCount(nightCount, 'night')} so far</Text>
            )}
          </View>
          <ProgressBar label="Importing past nights" progress={progress} />
        </View>
      );
    case 'failed':
      return (
        <IconLabel icon={CircleAlert} iconColor={colors.alert}>
          The import stopped early. Try again to continue where it left off.
        </IconLabel>
      );
    case 'finished':
      return nightCount === 0 ? (
        <IconLabel icon={Info}>
          No nights found in the past year. If you expected some, check that Sleep Home may read
          Sleep in the Health app.
        </IconLabel>
      ) : (
        <IconLabel icon={Check} iconColor={colors.climate}>
          Imported {formatCount(nightCount, 'night')} from Health.
        </IconLabel>
      );
  }
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
