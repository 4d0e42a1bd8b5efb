import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import type { TranslationResult } from '@/domain/translation';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { copyText } from '@/services/clipboard';
import { notifyOnFailure } from '@/services/notices';

interface Props {
  result: TranslationResult;
  style: ViewStyle;
}

export function ResultActions({ result: { outputText, targetLang }, style }: Props): ReactNode {
  const strings = STRINGS.result;
  const { shareFailed } = STRINGS.notices;
  const isNarrow = useIsNarrowWindow();
  const { sharing } = useServices();
  const { isSpeaking, togglePlayback } = usePlayback(outputText, targetLang);

  return (
    <Row canWrap style={[styles.actions, style]}>
      <Button
        isIconOnly={isNarrow}
        variant="elevated"
        icon={isSpeaking ? 'stop' : 'volume-high'}
        label={isSpeaking ? STRINGS.common.stop : strings.listen}
        onPress={togglePlayback}
      />
      <Row>
        <Button
          isIconOnly
          variant="elevated"
          icon="copy-outline"
          label={strings.copy}
          onPress={() => copyText(outputText)}
        />
        <Button
          isIconOnly
          variant="elevated"
          icon="share-social-outline"
          label={strings.share}
          onPress={() => notifyOnFailure(sharing.openShareSheet(outputText), shareFailed)}
        />
        <Button
          isIconOnly
          variant="elevated"
          icon="logo-whatsapp"
          label={strings.whatsApp}
          onPress={() => notifyOnFailure(sharing.shareToWhatsApp(outputText), shareFailed)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: SPACING.small },
});
