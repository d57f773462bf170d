import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeFirings, findWindowStart } from './firing-preview';
import { FiringChart } from './FiringChart';
import { listFiringTimes } from '../../../domain/recipes/firing-times';
import type { Recipe } from '../../../domain/recipes/recipe';
import { listRecipeTasks } from '../../../domain/recipes/recipe-tasks';
import { getZonedDate } from '../../../domain/time/local-time';
import { useAlarm } from '../../../state/use-alarm';
import { useCurrentMinute } from '../../../state/use-current-minute';
import { useDeviceCatalog } from '../../../state/use-device-catalog';
import { useFormatter } from '../../../state/use-formatter';
import { type LastNight, useLastNight } from '../../../state/use-last-night';
import { Card } from '../../../ui/Card';
import { IconLabel } from '../../../ui/IconLabel';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/theme';

/** Shows when `recipe` would have run on the latest recorded night. */
export function LastNightCard({ recipe }: { recipe: Recipe }): ReactNode {
  const { data: lastNight, isSuccess } = useLastNight();
  if (!isSuccess) return null;
  return (
    <Card style={styles.card}>
      {lastNight && lastNight.segments.length > 0 ? (
        <Firings recipe={recipe} {...lastNight} />
      ) : (
        <IconLabel icon={Moon} style={styles.placeholder}>
          After a night with your watch, you’ll see here when this would have run.
        </IconLabel>
      )}
    </Card>
  );
}

function Firings({ recipe, night, segments }: LastNight & { recipe: Recipe }): ReactNode {
  const alarm = useAlarm();
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const [firstTask] = listRecipeTasks(recipe, useDeviceCatalog());
  const today = getZonedDate(now, formatter.options.timeZone);
  const firingTimes = listFiringTimes(recipe, segments, findWindowStart(night, alarm));

  return (
    <>
      <Text variant="secondary" font="medium" color={colors.primary}>
        {describeFirings(firingTimes.length, night.wakeDate, today, formatter)}
      </Text>
      <FiringChart
        night={night}
        segments={segments}
        trigger={recipe.triggerStage}
        firingTimes={firingTimes}
        role={firstTask?.device.role ?? 'light'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  placeholder: { gap: spacing.sm },
});
