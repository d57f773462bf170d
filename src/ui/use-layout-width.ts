import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. `width` is 0 before the first layout. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A hidden screen reports 0, and keeps its last width instead.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  };
  return { width, onLayout };
}
