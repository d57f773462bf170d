import { LinearGradient } from 'expo-linear-gradient';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeStep } from './recipe-steps';
import { ROLE_ICONS } from '../../ui/device-roles';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { applyOpacity, colors, spacing } from '../../ui/theme';
import { TRIGGER_COLORS, TRIGGER_LABELS } from '../../ui/triggers';

const ICON_SIZE = 34;
const MAX_COLUMN_COUNT = 4;
/** Four labels must fit one line of the narrowest phone. */
const MAX_FONT_SCALE = 1.4;

interface RecipeTimelineProps {
  steps: readonly RecipeStep[];
  /** When the wake window opens, or `null` without an alarm tonight. */
  wakeTime: string | null;
}

export function RecipeTimeline({ steps, wakeTime }: RecipeTimelineProps): ReactNode {
  const rowCount = Math.ceil(steps.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(steps.length / rowCount);
  return (
    <View role="list" style={styles.timeline}>
      {steps.map((step, index) => {
        const nextStep = (index + 1) % columnCount === 0 ? undefined : steps[index + 1];
        return (
          <View
            key={step.triggerStage}
            accessible
            role="listitem"
            style={{ width: `${Math.floor(100 / columnCount)}%` }}
          >
            {nextStep && (
              <View style={styles.connectorSlot}>
                <LinearGradient
                  colors={[getConnectorColor(step), getConnectorColor(nextStep)]}
                  start={{ x: 0, y: 0 }}
                  end={{ x: 1, y: 0 }}
                  style={styles.connector}
                />
              </View>
            )}
            <StepContent step={step} wakeTime={wakeTime} />
          </View>
        );
      })}
    </View>
  );
}

function StepContent({ step, wakeTime }: { step: RecipeStep; wakeTime: string | null }): ReactNode {
  const { triggerStage, role, text } = step;
  const isSkipped = triggerStage === 'wake_window' && wakeTime === null;
  const labels = { ...TRIGGER_LABELS, asleep_onset: 'Asleep', wake_window: wakeTime ?? 'Wake' };
  return (
    <View style={styles.step}>
      <IconTile
        icon={getStepIcon(step)}
        color={isSkipped ? colors.tertiary : ROLE_ICONS[role].color}
        size={ICON_SIZE}
        isRound
      />
      <View style={styles.labels}>
        <Text
          variant="label"
          align="center"
          color={isSkipped ? colors.secondary : TRIGGER_COLORS[triggerStage]}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {labels[triggerStage]}
        </Text>
        <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {isSkipped ? 'Needs alarm' : text}
        </Text>
      </View>
    </View>
  );
}

function getStepIcon({ triggerStage, role }: RecipeStep): IconComponent {
  if (triggerStage === 'wake_window') return Sunrise;
  // Tells REM from deep sleep, which often drives the same fan.
  return triggerStage === 'rem' && role === 'fan' ? Wind : ROLE_ICONS[role].icon;
}

function getConnectorColor({ role }: RecipeStep): string {
  return role === 'light' ? applyOpacity(colors.accent, 0.6) : colors.unfocused;
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  step: { alignItems: 'center', gap: 7 },
  labels: { alignSelf: 'stretch', gap: 2 },
  // Spans from the center of this step's icon to the center of the next.
  connectorSlot: {
    position: 'absolute',
    top: ICON_SIZE / 2,
    left: '50%',
    width: '100%',
    paddingHorizontal: ICON_SIZE / 2 + 6,
  },
  connector: { height: 1 },
});
