import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LANGUAGES } from '@/constants/languages';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { formatTime } from '@/domain/dates';
import { truncateText } from '@/domain/text';
import type { Translation } from '@/domain/translation';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Row } from '../Row';
import { Touchable, type TouchableProps } from '../Touchable';

/** Exceeds the visible length of a row, and bounds the text layout cost of a long record. */
const SNIPPET_LENGTH = 100;

function createSnippet(text: string): string {
  return truncateText(text, SNIPPET_LENGTH).replace(/\s+/g, ' ');
}

interface Props extends Omit<TouchableProps, 'label'> {
  record: Translation;
}

export function RecordSummary({ record, ...props }: Props): ReactNode {
  const sourceName = LANGUAGES[record.sourceLang].name;
  const targetName = LANGUAGES[record.targetLang].name;
  const sourceSnippet = createSnippet(record.sourceText);
  const outputSnippet = createSnippet(record.outputText);
  const time = formatTime(record.createdAt);
  const direction = STRINGS.list.direction(sourceName, targetName);

  return (
    <Touchable
      label={[direction, time, sourceSnippet, outputSnippet].join(', ')}
      accessibilityHint={STRINGS.list.openHint}
      style={styles.summary}
      {...props}
    >
      <Row canWrap style={styles.details}>
        <Badge text={direction} />
        <AppText size="caption" color="onSurfaceVariant">
          {time}
        </AppText>
      </Row>
      <AppText numberOfLines={1} size="reading" color="onSurfaceVariant">
        {sourceSnippet}
      </AppText>
      <AppText numberOfLines={2} size="heading" weight="semibold">
        {outputSnippet}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'stretch',
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.small,
  },
  // The right margin leaves space for the star.
  details: { justifyContent: 'flex-start', marginRight: 32, marginBottom: 4 },
});
