import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckList } from './CheckList';
import { ExplanationRow } from './ExplanationRow';
import { useReadiness } from './use-readiness';
import {
  describeLockedOutcome,
  describeOpenOutcome,
} from '../../domain/readiness/describe-outcomes';
import { listChecks } from '../../domain/readiness/list-checks';
import { useFormatter } from '../../state/use-formatter';
import { useHubSchedule } from '../../state/use-hub-schedule';
import { Card } from '../../ui/Card';
import { HubScheduleCard } from '../../ui/HubScheduleCard';
import { Separator } from '../../ui/Separator';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

export function ReadinessSheet(): ReactNode {
  const readiness = useReadiness();
  const formatter = useFormatter();
  const hubSchedule = useHubSchedule();
  const checks = listChecks(readiness, formatter);
  const canUseHub = readiness.areRecipesUnlocked && readiness.recipeCount > 0 && !readiness.isAway;

  return (
    <Sheet title="Before you sleep">
      <Text variant="bodySerif">
        Leave your iPhone open and charging. Its&nbsp;screen stays on, almost black.
      </Text>
      <CheckList
        title="Needs attention"
        checks={checks.filter(({ status }) => status === 'problem')}
      />
      <Card style={styles.outcomes}>
        <ExplanationRow
          icon={Smartphone}
          color={colors.climate}
          title="With Sleep Home open"
          detail={describeOpenOutcome(readiness, formatter)}
        />
        <Separator />
        <ExplanationRow
          icon={Lock}
          title="Locked, or in another app"
          detail={describeLockedOutcome(readiness, formatter)}
        />
      </Card>
      {canUseHub && <HubScheduleCard {...hubSchedule} style={styles.hub} />}
      <CheckList title="Your setup" checks={checks.filter(({ status }) => status !== 'problem')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcomes: { marginTop: spacing.md, paddingVertical: spacing.xxs },
  hub: { marginTop: spacing.sm },
});
