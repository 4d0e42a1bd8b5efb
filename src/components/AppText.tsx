import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  TEXT_SIZES,
  type TextSize,
} from '@/constants/theme';
import { detectLanguage } from '@/domain/language';
import { useTheme } from '@/hooks/useTheme';

/** Neither font family has the other's script, so the script of `text` selects the family. */
export function getFontStyles(
  text: string,
  size: TextSize,
  weight: FontWeight = 'regular',
): TextStyle[] {
  return [sizeStyles[size], { fontFamily: FONT_FAMILIES[detectLanguage(text) ?? 'hi'][weight] }];
}

interface Props extends Omit<TextProps, 'children'> {
  children: string;
  size?: TextSize;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  children,
  size = 'body',
  weight,
  color = 'onSurface',
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        getFontStyles(children, size, weight),
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    >
      {children}
    </Text>
  );
}

const sizeStyles = StyleSheet.create(TEXT_SIZES);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
