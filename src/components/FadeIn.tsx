import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { MotionView } from './MotionView';

const START_OFFSET = 20;

/** Fades its children in from below. */
export function FadeIn(props: ViewProps): ReactNode {
  return (
    <MotionView
      from={{ opacity: 0, translateY: START_OFFSET }}
      animate={{ opacity: 1, translateY: 0 }}
      {...props}
    />
  );
}
