import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends ViewProps {
  isTinted?: boolean;
}

export function Card({ isTinted, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const surface = isTinted
    ? { backgroundColor: colors.surfaceAccent }
    : { backgroundColor: colors.surface, boxShadow: SHADOWS.card };
  return <View style={[styles.card, surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
});
