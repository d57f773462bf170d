import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EdgeInsets, Rect } from 'react-native-safe-area-context';

const FRAMED_SIZE = { width: 393, height: 852 };
const FRAME_MARGIN = 20;
export const SIDE_PANEL_WIDTH = 400;
export const SIDE_PANEL_GAP = 40;
const WIDE_CONTENT_WIDTH = FRAMED_SIZE.width + SIDE_PANEL_GAP + SIDE_PANEL_WIDTH;

const IPHONE_SE = { maxHeight: 736, insets: { top: 20, bottom: 0, left: 0, right: 0 } };
const IPHONE_PRO_MAX = { minWidth: 440, insets: { top: 62, bottom: 34, left: 0, right: 0 } };
const IPHONE_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

export interface PhoneDisplay {
  /** The window has room for a phone frame and a side panel. Otherwise the display fills it. */
  isFramed: boolean;
  /** The display's position in the browser window. */
  bounds: Rect;
  insets: EdgeInsets;
}

export function usePhoneDisplay(): PhoneDisplay {
  const { width, height } = useWindowDimensions();
  return useMemo(() => getPhoneDisplay(width, height), [width, height]);
}

function getPhoneDisplay(windowWidth: number, windowHeight: number): PhoneDisplay {
  if (windowWidth < WIDE_CONTENT_WIDTH + 2 * FRAME_MARGIN) {
    const bounds = { x: 0, y: 0, width: windowWidth, height: windowHeight };
    return { isFramed: false, bounds, insets: getMatchingInsets(bounds) };
  }
  // A short window shortens the frame. Scaling it would distort touch coordinates.
  const height = Math.min(FRAMED_SIZE.height, windowHeight - 2 * FRAME_MARGIN);
  const x = Math.round((windowWidth - WIDE_CONTENT_WIDTH) / 2);
  const y = Math.round((windowHeight - height) / 2);
  return {
    isFramed: true,
    bounds: { x, y, width: FRAMED_SIZE.width, height },
    insets: IPHONE_INSETS,
  };
}

function getMatchingInsets({ width, height }: Rect): EdgeInsets {
  if (height <= IPHONE_SE.maxHeight) return IPHONE_SE.insets;
  return width >= IPHONE_PRO_MAX.minWidth ? IPHONE_PRO_MAX.insets : IPHONE_INSETS;
}
