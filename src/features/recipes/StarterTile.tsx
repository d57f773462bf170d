import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Formatter } from '../../domain/format/formatter';
import { formatPercent } from '../../domain/format/text-format';
import type { StarterKey, StarterRecipe } from '../../domain/recipes/starter-recipes';
import { useFormatter } from '../../state/use-formatter';
import { Artwork } from '../../ui/Artwork';
import type { ArtworkName } from '../../ui/artwork-images';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { applyOpacity, colors, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

// Percent margins refer to the tile's width, so the horizon stays above the labels at any size.
const HOUSE_CROP: ViewStyle = { width: '112%', marginLeft: '-12%', marginTop: '-70%' };
const SUN_CROP: ViewStyle = { width: '148%', marginTop: '-100%' };

const ARTWORK: Record<StarterKey, { name: ArtworkName; crop: ViewStyle }> = {
  lightsOff: { name: 'sky-dusk', crop: HOUSE_CROP },
  cooling: { name: 'sky-night', crop: HOUSE_CROP },
  sunrise: { name: 'sky-dawn', crop: SUN_CROP },
  morningFan: { name: 'sky-dawn', crop: HOUSE_CROP },
};

interface StarterTileProps {
  starter: StarterRecipe;
  onPress: () => void;
}

export function StarterTile({ starter, onPress }: StarterTileProps): ReactNode {
  const description = describeStarter(starter, useFormatter());
  const { name, crop } = ARTWORK[starter.key];
  return (
    <Touchable
      aria-label={`Add ${starter.recipe.name}: ${description}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={StyleSheet.absoluteFill}>
        <Artwork name={name} style={crop} />
      </View>
      <View style={styles.header}>
        <View style={styles.addIcon}>
          <Icon icon={Plus} color={colors.primary} size={sizes.smallIcon} />
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="secondary" font="semibold" color={colors.primary}>
          {starter.recipe.name}
        </Text>
        <Text variant="note">{description}</Text>
      </View>
    </Touchable>
  );
}

function describeStarter({ key, value }: StarterRecipe, formatter: Formatter): string {
  switch (key) {
    case 'lightsOff':
      return 'Lights off once asleep';
    case 'cooling':
      return `${formatter.formatDegrees(value)} in deep sleep`;
    case 'sunrise':
      return 'Lights up as you wake';
    case 'morningFan':
      return `Fan ${formatPercent(value)} as you wake`;
  }
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  header: { aspectRatio: 2.55, alignItems: 'flex-start', padding: 9 },
  addIcon: {
    padding: 6,
    borderRadius: radii.capsule,
    backgroundColor: applyOpacity(colors.background, 0.55),
  },
  labels: { paddingLeft: spacing.sm, paddingRight: spacing.xxs, paddingBottom: spacing.sm },
});
