import { type ReactNode, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { sceneColors } from './scene-colors';

/** The parts of the bedroom scene that never change. */
export function BedroomFurniture(): ReactNode {
  const wallId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={wallId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sceneColors.wallTop} />
          <Stop offset={1} stopColor={sceneColors.wallBottom} />
        </LinearGradient>
      </Defs>
      <Path d="M0 0h360v200h-360z M232 36h94v80h-94z" fillRule="evenodd" fill={`url(#${wallId})`} />
      <Rect transform="translate(0 182)" width={360} height={18} fill={sceneColors.floor} />
      <WindowFrame />
      <Nightstand />
      <Bed />
    </G>
  );
}

function WindowFrame(): ReactNode {
  return (
    <G>
      <Path
        d="M232 36h94v80h-94z M279 36v80"
        fill="none"
        stroke={sceneColors.windowFrame}
        strokeWidth={2.5}
      />
      <Path
        d="M216 28h24c0 36-8 62-10 96h-14z M342 28h-24c0 36 8 62 10 96h14z"
        fill={sceneColors.curtain}
      />
      <Path
        d="M224 30c0 36-1 60-2 94 M334 30c0 36 1 60 2 94"
        fill="none"
        stroke={sceneColors.curtainFold}
        strokeWidth={2}
      />
      <Rect
        transform="translate(211 26)"
        width={136}
        height={3}
        rx={1.5}
        fill={sceneColors.windowFrame}
      />
    </G>
  );
}

function Nightstand(): ReactNode {
  return (
    <G fill={sceneColors.furniture}>
      <Path d="M35 149h50v27h-4v12h-3v-12h-36v12h-3v-12h-4z" />
      <Rect
        transform="translate(31 146)"
        width={58}
        height={4}
        rx={2}
        fill={sceneColors.furnitureEdge}
      />
      <Rect
        transform="translate(54 161)"
        width={12}
        height={2.5}
        rx={1.25}
        fill={sceneColors.lampOff}
      />
    </G>
  );
}

function Bed(): ReactNode {
  return (
    <G>
      <Rect
        transform="translate(98 112)"
        width={9}
        height={78}
        rx={4.5}
        fill={sceneColors.furnitureEdge}
      />
      <Rect transform="translate(105 166)" width={188} height={13} fill={sceneColors.furniture} />
      <Rect
        transform="translate(107 150)"
        width={184}
        height={17}
        rx={5}
        fill={sceneColors.linen}
        opacity={0.8}
      />
      <Rect transform="translate(109 138)" width={44} height={14} rx={7} fill={sceneColors.linen} />
      <Circle cx={134} cy={134} r={11.5} fill={sceneColors.hair} />
      <Circle cx={138} cy={134.5} r={9} fill={sceneColors.skin} />
      <Path
        d="M145 172v-28c0-13 11-20 24-17 15 4 21 8 36 4 14-4 25-1 38 6 14 7 30 4 40 8 6 3 8 8 8 14v13z"
        fill={sceneColors.blanket}
      />
      <Path d="M160 172v-14c34 8 80-6 131 2v12z" fill={sceneColors.blanketShade} />
      <Path d="M145 172v-28c0-12 9-18 20-17.6-5 6-6 13-6 20v25.6z" fill={sceneColors.linen} />
      <Rect
        transform="translate(289 148)"
        width={8}
        height={42}
        rx={4}
        fill={sceneColors.furnitureEdge}
      />
    </G>
  );
}
