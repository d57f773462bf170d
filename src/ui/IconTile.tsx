import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { applyOpacity, colors, radii, sizes } from './theme';

interface IconTileProps {
  icon: IconComponent;
  /** A `#RRGGBB` color for the icon, which also tints the tile. */
  color?: string;
  size?: number;
  isRound?: boolean;
  /** For a lamp that is on. */
  hasGlow?: boolean;
}

export function IconTile({
  icon,
  color = colors.secondary,
  size = sizes.touchTarget,
  isRound = false,
  hasGlow = false,
}: IconTileProps): ReactNode {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.capsule : radii.field,
    backgroundColor: applyOpacity(color, hasGlow ? 0.16 : 0.11),
    boxShadow: hasGlow ? `0 0 20px ${applyOpacity(color, 0.16)}` : undefined,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} color={color} size={Math.min(sizes.icon, size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
