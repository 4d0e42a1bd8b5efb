import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { EmptyState } from './EmptyState';

/** An `EmptyState` that fills a screen, and scrolls if large text or the keyboard needs it to. */
export function ScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.gap },
});
