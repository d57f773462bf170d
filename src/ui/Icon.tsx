import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, sizes } from './theme';

/** Import one from `lucide-react-native/icons/<name>`. The root module bundles the whole set. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: string;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = colors.secondary,
  size = sizes.icon,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
}
