import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MotionView } from '@/components/MotionView';
import { Row } from '@/components/Row';
import { LANGUAGES } from '@/constants/languages';
import { STRINGS } from '@/constants/strings';
import { RADII } from '@/constants/theme';
import type { Language } from '@/domain/language';
import { useDraft, useLanguagePair } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

interface LanguageLabelProps {
  language: Language;
  formatLabel: (languageName: string) => string;
}

function LanguageLabel({ language, formatLabel }: LanguageLabelProps): ReactNode {
  const { colors } = useTheme();
  const { name, nativeName } = LANGUAGES[language];
  return (
    <View
      accessible
      role="heading"
      aria-label={formatLabel(name)}
      style={[
        styles.label,
        { backgroundColor: colors.surfaceAccent, borderColor: colors.accentOutline },
      ]}
    >
      <AppText
        adjustsFontSizeToFit
        numberOfLines={1}
        size="button"
        weight="bold"
        color="accentText"
      >
        {nativeName}
      </AppText>
      <AppText
        adjustsFontSizeToFit
        numberOfLines={1}
        size="caption"
        color="onSurfaceVariant"
        style={styles.englishName}
      >
        {name}
      </AppText>
    </View>
  );
}

export function LanguageBar(): ReactNode {
  const { sourceLang, targetLang } = useLanguagePair();
  const swapDirection = useDraft((state) => state.swapDirection);

  return (
    <Row>
      <LanguageLabel language={sourceLang} formatLabel={STRINGS.translate.sourceLabel} />
      <MotionView animate={{ scaleX: sourceLang === 'hi' ? 1 : -1 }}>
        <Button
          isIconOnly
          variant="elevated"
          icon="swap-horizontal"
          label={STRINGS.translate.swap}
          onPress={swapDirection}
        />
      </MotionView>
      <LanguageLabel language={targetLang} formatLabel={STRINGS.translate.targetLabel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  englishName: { marginTop: -6 },
});
