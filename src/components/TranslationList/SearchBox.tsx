import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { STRINGS } from '@/constants/strings';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

import { AppTextInput } from '../AppTextInput';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBox({ query, onChange }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="search" size={20} color="onSurfaceVariant" />
        <AppTextInput
          role="searchbox"
          aria-label={STRINGS.list.search}
          placeholder={STRINGS.list.search}
          enterKeyHint="search"
          size="body"
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
        {query !== '' && (
          <Button
            isIconOnly
            icon="close"
            iconColor="onSurfaceVariant"
            label={STRINGS.list.clearSearch}
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.screen,
    marginVertical: 6,
    paddingVertical: 0,
    paddingRight: 4,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE },
});
