import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { TextSize } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { getFontStyles } from './AppText';

export type TextInputHandle = ComponentRef<typeof TextInput>;

interface Props extends TextInputProps {
  ref?: Ref<TextInputHandle>;
  value: string;
  size: TextSize;
  'aria-label': string;
}

export function AppTextInput({ size, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      placeholderTextColor={colors.onSurfaceVariant}
      style={[styles.input, getFontStyles(props.value, size), { color: colors.onSurface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
