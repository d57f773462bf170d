import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeSunriseLamp } from './sunrise-lamp';
import { useServices } from '../../state/use-services';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';

/** One line of this size fits on the dark ground below the landscape. */
const MAX_FONT_SCALE = 1.4;

export function SunriseLampLabel(): ReactNode {
  const { deviceRegistry, nightController, recipeLibrary } = useServices();
  const isAtHome = useStore(nightController.store, ({ night }) => night?.isAway === false);
  const recipes = useStore(recipeLibrary.store, (state) => state.recipes);
  const text = useStore(deviceRegistry.store, ({ devices, states }) =>
    describeSunriseLamp(recipes, devices, states),
  );
  if (!isAtHome || text === null) return null;

  return (
    <View style={styles.row}>
      <Icon icon={Sunrise} color={colors.accent} size={sizes.smallIcon} />
      <Text
        variant="secondary"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
