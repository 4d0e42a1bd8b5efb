import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput, type TextInputHandle } from '@/components/AppTextInput';
import { Button } from '@/components/Button';
import { LANGUAGES } from '@/constants/languages';
import { LONG_TEXT_LENGTH } from '@/constants/limits';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import type { TextSelection } from '@/domain/inputEdit';
import { useDraft, useLanguagePair } from '@/hooks/useStores';

export interface InputFieldHandle {
  /** Returns undefined while the field has no focus, and so no visible cursor. */
  getSelection: () => TextSelection | undefined;
}

export function InputField({ ref }: { ref: Ref<InputFieldHandle> }): ReactNode {
  const strings = STRINGS.translate;
  const language = LANGUAGES[useLanguagePair().sourceLang];
  const inputText = useDraft((state) => state.inputText);
  const isTranslating = useDraft((state) => state.status === 'translating');
  const editInput = useDraft((state) => state.editInput);
  const replaceInput = useDraft((state) => state.replaceInput);
  const translateInput = useDraft((state) => state.translateInput);
  const textInput = useRef<TextInputHandle>(null);
  const selection = useRef<TextSelection>(undefined);

  useImperativeHandle(
    ref,
    () => ({
      getSelection: () => (textInput.current?.isFocused() ? selection.current : undefined),
    }),
    [],
  );

  function changeText(nextText: string): void {
    editInput(nextText);
    // Translate blurs the field, and the keyboard then commits its pending autocorrection or
    // transliteration. That edit aborts the request, so the committed text needs a new one.
    if (isTranslating && !textInput.current?.isFocused()) void translateInput();
  }

  const isLong = inputText.length > LONG_TEXT_LENGTH;
  // The field has no maxLength: that would trim a system paste before the store can report it.
  return (
    <View style={styles.container}>
      <AppTextInput
        ref={textInput}
        multiline
        aria-label={strings.inputLabel}
        placeholder={strings.placeholder(language.name, language.romanizedExample)}
        size={isLong ? 'reading' : 'input'}
        value={inputText}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        style={[styles.input, isLong && styles.longInput]}
      />
      {inputText !== '' && (
        <Button
          isIconOnly
          icon="close"
          iconColor="onSurfaceVariant"
          label={strings.clear}
          onPress={() => replaceInput('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 4 },
  // Each height is a whole number of lines. The right margin leaves space for the clear button.
  input: { minHeight: 108, maxHeight: 180, marginRight: 40, textAlignVertical: 'top' },
  longInput: { minHeight: 150 },
  clear: { position: 'absolute', top: -SPACING.gap / 2, right: 0 },
});
