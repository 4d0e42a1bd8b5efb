import { type ComponentRef, type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface ScrollIntoView {
  scrollViewProps: {
    ref: RefObject<ComponentRef<typeof ScrollView> | null>;
    onLayout: LayoutHandler;
  };
  /** The `onLayout` handler for a direct child of the scroll view. */
  scrollIntoView: LayoutHandler;
}

/** Scrolls until a child is wholly visible, or to its top if it is taller than the viewport. */
export function useScrollIntoView(): ScrollIntoView {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeight = useRef(0);
  const isMotionReduced = useReducedMotion();

  return {
    scrollViewProps: {
      ref: scrollView,
      onLayout({ nativeEvent }) {
        viewportHeight.current = nativeEvent.layout.height;
      },
    },
    scrollIntoView({ nativeEvent: { layout } }) {
      const offsetShowingTop = layout.y - SPACING.small;
      const offsetShowingBottom = layout.y + layout.height + SPACING.small - viewportHeight.current;
      const y = Math.max(0, Math.min(offsetShowingTop, offsetShowingBottom));
      scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
    },
  };
}
