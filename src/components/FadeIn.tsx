import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { TRANSITION } from '@/constants/theme';

const START_OFFSET = 20;

/** Fades its children in from below. */
export function FadeIn(
  props: Pick<ViewProps, 'children' | 'style' | 'onLayout' | 'testID'>,
): ReactNode {
  return (
    <MotiView
      from={{ opacity: 0, translateY: START_OFFSET }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ opacity: TRANSITION, translateY: TRANSITION }}
      {...props}
    />
  );
}
