import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '../../../domain/recipes/recipe';
import { listRecipeTasks } from '../../../domain/recipes/recipe-tasks';
import { useAlarm } from '../../../state/use-alarm';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { useRecipes } from '../../../state/use-recipes';
import { Chip } from '../../../ui/Chip';
import { IconLabel } from '../../../ui/IconLabel';
import { applyOpacity, colors, radii, spacing } from '../../../ui/theme';
import { listConflictWarnings, NO_ALARM_WARNING } from '../recipe-warnings';

/** What the user should know about `recipe`. None of it blocks saving. */
export function DraftNotes({ recipe }: { recipe: Recipe }): ReactNode {
  const catalog = useDeviceCatalog();
  const conflictWarnings = listConflictWarnings(recipe, useRecipes(), catalog);
  const isAlarmEnabled = useAlarm().enabled;
  const isWakeRecipe = recipe.triggerStage === 'wake_window';
  const turnsLightOn = listRecipeTasks(recipe, catalog).some(
    ({ device, command }) => device.role === 'light' && command.power === 'on',
  );

  return (
    <>
      {conflictWarnings.map((warning, index) => (
        <Warning key={index} message={warning} />
      ))}
      {isWakeRecipe && !isAlarmEnabled && (
        <Warning message={NO_ALARM_WARNING}>
          <Chip label="Set alarm" onPress={() => router.navigate('/alarm')} />
        </Warning>
      )}
      {turnsLightOn && !isWakeRecipe && (
        <IconLabel icon={Info} style={styles.note}>
          During the night your stage is an estimate, and it can be wrong. This may turn a light on
          while you’re asleep.
        </IconLabel>
      )}
      {!recipe.enabled && (
        <IconLabel icon={Info} style={styles.note}>
          This recipe is switched off in your list.
        </IconLabel>
      )}
    </>
  );
}

function Warning({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.note, styles.warning]}>
      <IconLabel icon={TriangleAlert} color={colors.alert} style={styles.message}>
        {message}
      </IconLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  warning: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: applyOpacity(colors.alert, 0.09),
  },
  message: { flexGrow: 1, flexBasis: '60%', gap: spacing.sm },
});
