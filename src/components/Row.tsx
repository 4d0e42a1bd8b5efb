import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface Props extends ViewProps {
  /** Moves children to another line when they do not fit, as with large text. */
  canWrap?: boolean;
}

/** Lays out its children horizontally, from edge to edge. */
export function Row({ canWrap, style, ...props }: Props): ReactNode {
  return <View style={[styles.row, canWrap && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
});
