import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Row } from './Row';

interface Props extends PropsWithChildren {
  title?: string;
  /** A control beside the title. */
  action?: ReactNode;
}

/** Keeps a screen's content inside the safe area and above the keyboard. */
export function Screen({ title, action, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View
      role="main"
      testID="screen"
      style={[styles.fill, safeArea, { backgroundColor: colors.background }]}
    >
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        testID="keyboard-avoiding-area"
        style={styles.fill}
      >
        {title !== undefined && (
          <Row canWrap style={styles.header}>
            <AppText role="heading" size="title" weight="bold" color="accentIcon">
              {title}
            </AppText>
            {action}
          </Row>
        )}
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: 4,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.small,
  },
});
