import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Reports whether a small phone or large text leaves a row of buttons no space for every label. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
