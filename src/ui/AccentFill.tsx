import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, radii, shadows } from './theme';

/** The amber capsule behind a screen's primary action. */
export function AccentFill(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.shadow]}>
      <LinearGradient colors={gradients.accent} style={styles.gradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.button, boxShadow: shadows.accent },
  gradient: { flex: 1, borderRadius: radii.button, overflow: 'hidden' },
});
