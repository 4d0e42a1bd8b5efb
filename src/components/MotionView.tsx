// Moti's main entry point imports React Native's deprecated SafeAreaView, which warns at launch.
import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

type AnimatedValues = Partial<
  Record<'opacity' | 'scale' | 'scaleX' | 'translateX' | 'translateY', number>
>;

interface Props extends ViewProps {
  from?: AnimatedValues;
  animate: AnimatedValues;
  durationMs?: number;
  isLooping?: boolean;
}

/** Animates to each new value of `animate`. Reanimated skips the motion under reduced motion. */
export function MotionView({
  from,
  animate,
  durationMs = ANIMATION_DURATION_MS,
  isLooping,
  style,
  ...props
}: Props): ReactNode {
  const motion = useMotify<AnimatedValues>({
    from,
    animate,
    // @ts-expect-error Moti's type for this depends on transform types that React Native removed.
    transition: { type: 'timing', duration: durationMs, loop: isLooping },
  });
  return <Animated.View style={[style, motion.style]} {...props} />;
}
