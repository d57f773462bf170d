import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rect } from 'react-native-safe-area-context';

import { SIDE_PANEL_GAP, usePhoneDisplay } from './use-phone-display';
import { applyOpacity, colors, radii } from '../../src/ui/theme';

const DISPLAY_RADIUS = 52;
/** react-native-web mounts a `Modal` under `body`. */
const MODAL_SELECTOR = 'body > div:not(#root):has([aria-modal])';

interface PhoneFrameProps {
  /** Shown beside the frame. A narrow window has neither. */
  sidePanel?: ReactNode;
  /** For when a system screen covers the app. A modal would otherwise stay above it. */
  areModalsHidden?: boolean;
}

export function PhoneFrame({
  sidePanel,
  areModalsHidden = false,
  children,
}: PropsWithChildren<PhoneFrameProps>): ReactNode {
  const { isFramed, bounds, panelWidth } = usePhoneDisplay();
  const { x: left, y: top, width, height } = bounds;
  return (
    <View style={styles.window}>
      <View
        testID="phone-display"
        style={[styles.display, { left, top, width, height }, isFramed && styles.bezel]}
      >
        {children}
        {isFramed && <View style={[styles.hardware, styles.dynamicIsland]} />}
        {isFramed && <View style={[styles.hardware, styles.homeIndicator]} />}
      </View>
      {isFramed && <style>{createModalCss(bounds)}</style>}
      {areModalsHidden && <style>{`${MODAL_SELECTOR} { display: none; }`}</style>}
      {isFramed && sidePanel !== undefined && (
        <View
          style={[
            styles.sidePanel,
            { left: left + width + SIDE_PANEL_GAP, top, width: panelWidth, height },
          ]}
        >
          {sidePanel}
        </View>
      )}
    </View>
  );
}

/** Paint containment keeps a modal on the display. */
function createModalCss({ x, y, width, height }: Rect): string {
  return `${MODAL_SELECTOR} {
    position: fixed; left: ${x}px; top: ${y}px; width: ${width}px; height: ${height}px;
    border-radius: ${DISPLAY_RADIUS}px; contain: paint;
  }`;
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: '#151724' },
  display: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.background },
  bezel: { borderRadius: DISPLAY_RADIUS, boxShadow: '0 0 0 5px #000000, 0 0 0 6.5px #3A3D4D' },
  hardware: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.capsule,
    pointerEvents: 'none',
  },
  dynamicIsland: { top: 11, width: 124, height: 36, backgroundColor: '#000000' },
  homeIndicator: {
    bottom: 8,
    width: 136,
    height: 5,
    backgroundColor: applyOpacity(colors.primary, 0.5),
  },
  sidePanel: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    boxShadow: `0 0 0 1px ${colors.separator}`,
  },
});
