import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { LANGUAGES } from '@/constants/languages';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { detectLanguage } from '@/domain/language';
import { isBlank } from '@/domain/text';
import { useDraft, useIsOffline, useLanguagePair } from '@/hooks/useStores';

import { ChipStrip } from './ChipStrip';

/** The row above Translate: phrases to try, the other-language hint, or word suggestions. */
function Shortcuts({ onTranslate }: { onTranslate: () => void }): ReactNode {
  const strings = STRINGS.translate;
  const { sourceLang, targetLang } = useLanguagePair();
  const hasInput = useDraft((state) => state.inputText !== '');
  const isInTargetScript = useDraft((state) => detectLanguage(state.inputText) === targetLang);
  // The server also refuses the target language typed in Latin letters with this code.
  const isLanguageRefused = useDraft((state) => state.errorCode === 'unsupported_language');
  const suggestions = useDraft((state) => state.suggestions);
  const applySuggestion = useDraft((state) => state.applySuggestion);
  const replaceInput = useDraft((state) => state.replaceInput);
  const reverseDirection = useDraft((state) => state.reverseDirection);

  function translatePhrase(phrase: string): void {
    replaceInput(phrase);
    onTranslate();
  }

  function translateFromTarget(): void {
    reverseDirection();
    onTranslate();
  }

  if (!hasInput) {
    return (
      <ChipStrip
        key={sourceLang}
        label={strings.phrases}
        items={LANGUAGES[sourceLang].phrases}
        onSelect={translatePhrase}
      />
    );
  }
  if (isInTargetScript || isLanguageRefused) {
    return (
      <Button
        variant="tonal"
        icon="sparkles"
        label={strings.translateFrom(LANGUAGES[targetLang].name)}
        onPress={translateFromTarget}
      />
    );
  }
  if (suggestions.length === 0) return null;
  return <ChipStrip label={strings.suggestions} items={suggestions} onSelect={applySuggestion} />;
}

export function TranslateFooter(): ReactNode {
  const isOffline = useIsOffline();
  const isInputBlank = useDraft((state) => isBlank(state.inputText));
  const isTranslating = useDraft((state) => state.status === 'translating');
  const translateInput = useDraft((state) => state.translateInput);

  function submitInput(): void {
    // The keyboard would cover the result.
    Keyboard.dismiss();
    void translateInput();
  }

  return (
    <View style={styles.footer}>
      {!isOffline && <Shortcuts onTranslate={submitInput} />}
      <Button
        isLarge
        variant="filled"
        label={isTranslating ? STRINGS.translate.translating : STRINGS.translate.submit}
        isBusy={isTranslating}
        disabled={isInputBlank || isOffline}
        onPress={submitInput}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
});
