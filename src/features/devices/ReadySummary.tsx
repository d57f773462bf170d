import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarizeRooms } from './device-status';
import type { Room } from './rooms';
import { Artwork } from '../../ui/Artwork';
import { DisplayValue } from '../../ui/DisplayValue';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function ReadySummary({ rooms }: { rooms: readonly Room[] }): ReactNode {
  const { readyCount, message } = summarizeRooms(rooms);
  return (
    <View style={styles.summary}>
      <View accessible style={styles.labels}>
        <DisplayValue value={String(readyCount)} unit="ready" />
        <Text variant="secondary">{message}</Text>
      </View>
      <View style={styles.artwork}>
        <Artwork name="onboarding-home" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
  // The artwork has a transparent margin.
  artwork: { width: '52%', marginRight: -spacing.md },
});
