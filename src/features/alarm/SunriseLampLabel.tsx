import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeSunriseLamp } from './sunrise-lamp';
import { useServices } from '../../state/use-services';
import { IconLabel } from '../../ui/IconLabel';
import { colors } from '../../ui/theme';

export function SunriseLampLabel(): ReactNode {
  const { deviceRegistry, nightController, recipeLibrary } = useServices();
  const isAtHome = useStore(nightController.store, ({ night }) => night?.isAway === false);
  const recipes = useStore(recipeLibrary.store, (state) => state.recipes);
  const text = useStore(deviceRegistry.store, ({ devices, states }) =>
    describeSunriseLamp(recipes, devices, states),
  );
  if (!isAtHome || text === null) return null;

  return (
    <IconLabel icon={Sunrise} iconColor={colors.accent} variant="secondary" isCentered>
      {text}
    </IconLabel>
  );
}
