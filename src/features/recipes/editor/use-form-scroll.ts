import { type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** Leaves a row and its error above the keyboard on the smallest iPhone. */
const TOP_MARGIN = 160;

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For a view that wraps all of the scroll view's content. */
  contentRef: RefObject<View | null>;
  scrollToView: (view: View) => void;
}

export function useFormScroll(): FormScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
    );
  }, []);

  return { scrollRef, contentRef, scrollToView };
}
