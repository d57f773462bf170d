import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Wallpaper } from './Wallpaper';
import { Artwork } from '../../../src/ui/Artwork';
import { Text } from '../../../src/ui/Text';
import { colors, radii, spacing } from '../../../src/ui/theme';
import { Touchable } from '../../../src/ui/Touchable';
import { useSimulator } from '../use-simulator';

/** Shown while the app's process is terminated. */
export function HomeScreen(): ReactNode {
  const simulator = useSimulator();
  return (
    <Wallpaper label="Home screen">
      <View style={styles.content}>
        <Touchable
          onPress={() => simulator.runAction(() => simulator.session.openApp())}
          style={styles.app}
        >
          <Artwork name="app-icon" fit="cover" style={styles.icon} />
          <Text variant="label">Sleep Home</Text>
        </Touchable>
        <Text variant="secondary" color={colors.onImage} align="center">
          The app is not running. Tap its icon to launch it.
        </Text>
      </View>
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  app: { alignItems: 'center', gap: spacing.xs },
  icon: { width: 84, height: 84, borderRadius: radii.tile },
});
