import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/SectionHeading';
import { StarButton } from '@/components/StarButton';
import { LANGUAGES } from '@/constants/languages';
import { LONG_TEXT_LENGTH } from '@/constants/limits';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import type { TranslationResult } from '@/domain/translation';
import { transliterateText } from '@/domain/transliteration';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDraft, useHistory } from '@/hooks/useStores';

import { ResultActions } from './ResultActions';

function ResultStar(): ReactNode {
  const currentId = useDraft((state) => state.currentId);
  const toggleResultFavorite = useDraft((state) => state.toggleResultFavorite);
  const isFavorite = useHistory((state) =>
    state.records.some((record) => record.id === currentId && record.isFavorite),
  );
  return <StarButton isFavorite={isFavorite} onPress={toggleResultFavorite} />;
}

export function ResultCard({ result }: { result: TranslationResult }): ReactNode {
  const { sourceLang, targetLang, outputText } = result;
  const languageName = LANGUAGES[targetLang].name;
  const pronunciation = useMemo(
    () => transliterateText(outputText, sourceLang),
    [outputText, sourceLang],
  );
  useAnnouncement(STRINGS.result.ready(languageName));

  // A long result has its actions first, where they need no scrolling.
  const isLong = outputText.length > LONG_TEXT_LENGTH;
  return (
    <Card isTinted style={styles.card}>
      <Row style={styles.header}>
        <AppText role="heading" size="caption" weight="semibold" color="accentText">
          {languageName}
        </AppText>
        <ResultStar />
      </Row>
      {isLong && <ResultActions result={result} style={styles.leadingActions} />}
      <AppText
        selectable
        testID="output-text"
        accessibilityLanguage={targetLang}
        size={isLong ? 'reading' : 'output'}
        weight="semibold"
      >
        {outputText}
      </AppText>
      {isLong && (
        <SectionHeading style={styles.section}>{STRINGS.result.pronunciation}</SectionHeading>
      )}
      <AppText
        testID="pronunciation-text"
        accessibilityLanguage={sourceLang}
        size={isLong ? 'body' : 'reading'}
        color="onSurfaceVariant"
      >
        {pronunciation}
      </AppText>
      {!isLong && <ResultActions result={result} style={styles.section} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: SPACING.screen },
  header: { marginBottom: -6, zIndex: 1 },
  leadingActions: { marginTop: 6, marginBottom: SPACING.gap },
  section: { marginTop: SPACING.gap },
});
