import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { countCodePoints } from '@/domain/text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useDraft, useIsOffline } from '@/hooks/useStores';

import { InputField, type InputFieldHandle } from './InputField';

function CharacterCounter(): ReactNode {
  const count = useDraft((state) => countCodePoints(state.inputText));
  return (
    <AppText size="caption" color={count < MAX_TEXT_LENGTH ? 'onSurfaceVariant' : 'danger'}>
      {`${count}/${MAX_TEXT_LENGTH}`}
    </AppText>
  );
}

/** Only the field and the counter subscribe to the text, so a keystroke renders nothing else. */
export function InputCard({ onMicrophonePress }: { onMicrophonePress: () => void }): ReactNode {
  const strings = STRINGS.translate;
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowWindow();
  const hasInput = useDraft((state) => state.inputText !== '');
  const pasteClipboard = useDraft((state) => state.pasteClipboard);
  const copyInput = useDraft((state) => state.copyInput);
  const field = useRef<InputFieldHandle>(null);

  return (
    <Card>
      <InputField ref={field} />
      <Row canWrap style={styles.toolbar}>
        <View style={styles.clipboardActions}>
          <Button
            icon="clipboard-outline"
            label={strings.paste}
            onPress={() => pasteClipboard(field.current?.getSelection())}
          />
          {hasInput && (
            <Button
              isIconOnly={isNarrow}
              icon="copy-outline"
              label={strings.copy}
              aria-label={strings.copyInput}
              onPress={copyInput}
            />
          )}
        </View>
        <Row style={styles.trailingControls}>
          <CharacterCounter />
          <Button
            isIconOnly
            variant="filled"
            icon="mic"
            label={strings.microphone}
            disabled={isOffline}
            onPress={onMicrophonePress}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { columnGap: 0 },
  clipboardActions: { flexDirection: 'row', marginLeft: -SPACING.small },
  trailingControls: { marginLeft: 'auto', columnGap: SPACING.gap },
});
