import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SPACING } from '@/constants/theme';

interface Props {
  /** The accessibility label of the strip. */
  label: string;
  items: string[];
  onSelect: (item: string) => void;
}

export function ChipStrip({ label, items, onSelect }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {items.map((item) => (
        <Button
          key={item}
          variant="tonal"
          textSize="reading"
          label={item}
          onPress={() => onSelect(item)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
});
