import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Mascot } from '@/components/Mascot';
import { MotionView } from '@/components/MotionView';
import { LANGUAGES } from '@/constants/languages';
import { useLanguagePair } from '@/hooks/useStores';

const PULSE_DURATION_MS = 700;

/** The mascot, the title of the stage and the recognition language. */
export function StageHeader({ title }: { title: string }): ReactNode {
  const { name, nativeName } = LANGUAGES[useLanguagePair().sourceLang];
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <MotionView
        from={{ scale: isMotionReduced ? 1 : 0.92 }}
        animate={{ scale: 1 }}
        isLooping
        durationMs={PULSE_DURATION_MS}
      >
        <Mascot size={88} />
      </MotionView>
      <AppText isCentered role="heading" size="heading" weight="bold">
        {title}
      </AppText>
      <Badge size="caption" text={`${nativeName} · ${name}`} />
    </>
  );
}
