import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import { playTapFeedback } from '@/services/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessibility label. */
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a full-size target, and feedback on press. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => {
        playTapFeedback();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
});
