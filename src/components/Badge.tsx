import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type TextSize } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface Props {
  text: string;
  size?: TextSize;
}

export function Badge({ text, size = 'small' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.surfaceAccent }]}>
      <AppText size={size} weight="semibold" color="accentText">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: RADII.badge,
    paddingHorizontal: SPACING.small,
    paddingVertical: 1,
  },
});
