import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Mascot } from '@/components/Mascot';
import { LANGUAGES } from '@/constants/languages';
import { useLanguagePair } from '@/hooks/useStores';

const PULSE_TRANSITION = { type: 'timing', duration: 700, loop: true } as const;

/** The mascot, the title of the stage and the recognition language. */
export function StageHeader({ title }: { title: string }): ReactNode {
  const { name, nativeName } = LANGUAGES[useLanguagePair().sourceLang];
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <MotiView
        from={{ scale: isMotionReduced ? 1 : 0.92 }}
        animate={{ scale: 1 }}
        transition={{ scale: PULSE_TRANSITION }}
      >
        <Mascot size={88} />
      </MotiView>
      <AppText isCentered role="heading" size="heading" weight="bold">
        {title}
      </AppText>
      <Badge size="caption" text={`${nativeName} · ${name}`} />
    </>
  );
}
