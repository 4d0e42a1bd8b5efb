import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 84;
const BAR_WIDTH = 4;
const BAR_PITCH = 8;
const OLDEST_BAR_OPACITY = 0.3;

/** Draws `levels`, each from 0 to 1, as bars that fade with age. */
export function Waveform({ levels }: { levels: number[] }): ReactNode {
  const { colors } = useTheme();
  const width = (levels.length - 1) * BAR_PITCH + BAR_WIDTH;
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
      {levels.map((level, index) => {
        // Levels are logarithmic; squaring separates speech from background noise.
        const barHeight = Math.max(BAR_WIDTH, level ** 2 * HEIGHT);
        return (
          <Rect
            key={index}
            testID="waveform-bar"
            x={index * BAR_PITCH}
            y={(HEIGHT - barHeight) / 2}
            width={BAR_WIDTH}
            height={barHeight}
            rx={BAR_WIDTH / 2}
            fill={colors.accent}
            opacity={OLDEST_BAR_OPACITY + ((1 - OLDEST_BAR_OPACITY) * (index + 1)) / levels.length}
          />
        );
      })}
    </Svg>
  );
}
