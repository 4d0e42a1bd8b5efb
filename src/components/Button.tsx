import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import {
  BUTTON_GRADIENT,
  type ColorName,
  type Colors,
  LARGE_BUTTON_HEIGHT,
  RADII,
  SHADOWS,
  SPACING,
  type TextSize,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'filled' | 'outlined' | 'tonal' | 'elevated' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: Variant;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shows only the icon; `label` remains the accessibility label. */
  isIconOnly?: boolean;
  /** The size of a screen's or sheet's main actions. */
  isLarge?: boolean;
  isBusy?: boolean;
  textSize?: TextSize;
}

function getSurfaceStyle(variant: Variant, isDisabled: boolean, colors: Colors): ViewStyle {
  if (variant === 'text') return { paddingHorizontal: SPACING.small };
  if (isDisabled) return { backgroundColor: colors.outline };
  const border = { borderWidth: 1, borderColor: colors.accent };
  return {
    filled: { backgroundColor: BUTTON_GRADIENT[1], boxShadow: SHADOWS.button },
    outlined: border,
    tonal: { ...border, backgroundColor: colors.surfaceAccent, borderRadius: RADII.card },
    elevated: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  }[variant];
}

export function Button({
  variant = 'text',
  icon,
  iconColor = 'accentIcon',
  isIconOnly,
  isLarge,
  isBusy,
  textSize = isLarge ? 'button' : 'body',
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isDisabled = props.disabled === true;
  const hasGradient = variant === 'filled' && !isDisabled;

  function getContentColor(colorOnSurface: ColorName): ColorName {
    if (isDisabled) return 'disabled';
    return hasGradient ? 'onAccent' : colorOnSurface;
  }

  const shape = { borderRadius: isLarge ? RADII.button : RADII.round };
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.button,
        shape,
        getSurfaceStyle(variant, isDisabled, colors),
        isLarge && styles.large,
        isIconOnly && styles.iconOnly,
        style,
      ]}
      {...props}
    >
      {hasGradient && (
        <LinearGradient
          colors={BUTTON_GRADIENT}
          start={[0, 0]}
          end={[1, 1]}
          style={[StyleSheet.absoluteFill, shape]}
        />
      )}
      {isBusy && (
        <ActivityIndicator aria-hidden size={20} color={colors[getContentColor(iconColor)]} />
      )}
      {icon && <Icon name={icon} size={isIconOnly ? 24 : 20} color={getContentColor(iconColor)} />}
      {!isIconOnly && (
        <AppText
          isCentered
          size={textSize}
          weight={isLarge ? 'bold' : 'semibold'}
          color={getContentColor('accentText')}
          style={styles.label}
        >
          {props.label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: 7, paddingHorizontal: SPACING.screen },
  large: { minHeight: LARGE_BUTTON_HEIGHT },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
