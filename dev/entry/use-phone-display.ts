import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EdgeInsets, Rect } from 'react-native-safe-area-context';

const FRAMED_SIZE = { width: 393, height: 852 };
const FRAME_MARGIN = 20;
const PANEL_WIDTHS = { narrow: 400, wide: 790 };
export const SIDE_PANEL_GAP = 36;

const IPHONE_SE = { maxHeight: 736, insets: { top: 20, bottom: 0, left: 0, right: 0 } };
const IPHONE_PRO_MAX = { minWidth: 440, insets: { top: 62, bottom: 34, left: 0, right: 0 } };
const IPHONE_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

interface PhoneDisplay {
  /** The window has room for a phone frame and a side panel. Otherwise the display fills it. */
  isFramed: boolean;
  /** The side panel has room for two columns. */
  hasWidePanel: boolean;
  panelWidth: number;
  /** The display's position in the browser window. */
  bounds: Rect;
  insets: EdgeInsets;
}

export function usePhoneDisplay(): PhoneDisplay {
  const { width, height } = useWindowDimensions();
  return useMemo(() => getPhoneDisplay(width, height), [width, height]);
}

function getPhoneDisplay(windowWidth: number, windowHeight: number): PhoneDisplay {
  const freeWidth = windowWidth - FRAMED_SIZE.width - SIDE_PANEL_GAP - 2 * FRAME_MARGIN;
  if (freeWidth < PANEL_WIDTHS.narrow) {
    const bounds = { x: 0, y: 0, width: windowWidth, height: windowHeight };
    return {
      isFramed: false,
      hasWidePanel: false,
      panelWidth: 0,
      bounds,
      insets: getMatchingInsets(bounds),
    };
  }
  // A short window shortens the frame. Scaling it would distort touch coordinates.
  const height = Math.min(FRAMED_SIZE.height, windowHeight - 2 * FRAME_MARGIN);
  const hasWidePanel = freeWidth >= PANEL_WIDTHS.wide;
  const panelWidth = hasWidePanel ? PANEL_WIDTHS.wide : PANEL_WIDTHS.narrow;
  const x = FRAME_MARGIN + Math.round((freeWidth - panelWidth) / 2);
  const y = Math.round((windowHeight - height) / 2);
  return {
    isFramed: true,
    hasWidePanel,
    panelWidth,
    bounds: { x, y, width: FRAMED_SIZE.width, height },
    insets: IPHONE_INSETS,
  };
}

function getMatchingInsets({ width, height }: Rect): EdgeInsets {
  if (height <= IPHONE_SE.maxHeight) return IPHONE_SE.insets;
  return width >= IPHONE_PRO_MAX.minWidth ? IPHONE_PRO_MAX.insets : IPHONE_INSETS;
}
