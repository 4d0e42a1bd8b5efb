import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/EmptyState';
import { FadeIn } from '@/components/FadeIn';
import { STRINGS } from '@/constants/strings';
import { useDraft } from '@/hooks/useStores';

import { ErrorCard } from './ErrorCard';
import { ResultCard } from './ResultCard';

/** The area below the input: the result, an error, or the empty state. */
export function OutputArea({ onCardLayout }: { onCardLayout: ViewProps['onLayout'] }): ReactNode {
  const result = useDraft((state) => state.result);
  const errorCode = useDraft((state) => state.errorCode);
  const hasInput = useDraft((state) => state.inputText !== '');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (result || errorCode) {
    return (
      <FadeIn testID="output-card" onLayout={onCardLayout}>
        {result && <ResultCard result={result} />}
        {errorCode && <ErrorCard errorCode={errorCode} />}
      </FadeIn>
    );
  }
  if (hasInput || isKeyboardVisible) return null;
  return <EmptyState title={STRINGS.translate.emptyTitle} body={STRINGS.translate.emptyBody} />;
}
