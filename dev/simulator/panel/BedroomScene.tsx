import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { BedroomFurniture } from './BedroomFurniture';
import { CeilingFan } from './CeilingFan';
import { sceneColors } from './scene-colors';
import { useDeviceLevel } from './use-device';
import { WallThermostat } from './WallThermostat';
import { getMinuteOfDay } from '../../../src/domain/time/local-time';
import { Artwork } from '../../../src/ui/Artwork';
import type { ArtworkName } from '../../../src/ui/artwork-images';
import { colors } from '../../../src/ui/theme';
import type { SimulatorState } from '../simulator-state';
import { useSimulatorState } from '../use-simulator';

const WIDTH = 360;
const HEIGHT = 200;
const LAMP_SHADE_PATH = 'M49 98h22l8 28h-38z';
const CEILING_LIGHT_PATH = 'M44 0h32a16 9 0 0 1-32 0z';

/** Decorative: the readouts below it hold the same values. */
export function BedroomScene(): ReactNode {
  const sky = useSimulatorState(selectSky);
  return (
    <View aria-hidden style={styles.scene}>
      <Artwork name={sky} fit="cover" style={styles.sky} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <BedroomFurniture />
          <CeilingFan />
          <Lights />
          <WallThermostat />
        </Svg>
      </View>
    </View>
  );
}

function Lights(): ReactNode {
  const [glowId, beamId] = [useId(), useId()];
  const lampLevel = useDeviceLevel('lamp');
  const ceilingLevel = useDeviceLevel('ceiling-light');
  return (
    <G>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.85} />
          <Stop offset={0.2} stopColor={colors.accent} stopOpacity={0.42} />
          <Stop offset={0.55} stopColor={colors.accent} stopOpacity={0.13} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={beamId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sceneColors.lampOn} stopOpacity={0.55} />
          <Stop offset={1} stopColor={sceneColors.lampOn} stopOpacity={0.08} />
        </LinearGradient>
      </Defs>
      {ceilingLevel !== null && (
        <G>
          <Path d={CEILING_LIGHT_PATH} fill={sceneColors.lampOff} />
          <G opacity={getGlowOpacity(ceilingLevel)}>
            <Ellipse cx={60} cy={0} rx={300} ry={150} fill={`url(#${glowId})`} opacity={0.55} />
            <Path d={CEILING_LIGHT_PATH} fill={sceneColors.lampOn} />
          </G>
        </G>
      )}
      {lampLevel !== null && (
        <G>
          <Rect transform="translate(58.5 124)" width={3} height={20} fill={sceneColors.lampOff} />
          <Rect
            transform="translate(50 142)"
            width={20}
            height={4}
            rx={2}
            fill={sceneColors.lampOff}
          />
          <Path d={LAMP_SHADE_PATH} fill={sceneColors.lampOff} />
          <G testID="lamp-glow" opacity={getGlowOpacity(lampLevel)}>
            <Circle cx={60} cy={114} r={80 + 130 * lampLevel} fill={`url(#${glowId})`} />
            <Path d="M41 126h38l9 20h-56z" fill={`url(#${beamId})`} />
            <Path d={LAMP_SHADE_PATH} fill={sceneColors.lampOn} />
          </G>
        </G>
      )}
    </G>
  );
}

/** Perceived brightness grows about as the square root of the light's output. */
function getGlowOpacity(level: number): number {
  return Math.sqrt(level);
}

function selectSky({ minuteAt, formatterOptions }: SimulatorState): ArtworkName {
  const hour = getMinuteOfDay(minuteAt, formatterOptions.timeZone.getUtcOffsetMin(minuteAt)) / 60;
  if (hour < 6 || hour >= 23) return 'sky-night';
  return hour < 18 ? 'sky-dawn' : 'sky-dusk';
}

const styles = StyleSheet.create({
  scene: { aspectRatio: WIDTH / HEIGHT, overflow: 'hidden' },
  // Behind the opening that the wall leaves for the window.
  sky: { position: 'absolute', left: '63%', top: '14%', width: '29%', height: '58%' },
});
