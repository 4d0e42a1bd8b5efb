import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  MIN_TARGET_SIZE,
  RADII,
  SHADOWS,
  SPACING,
  TAB_BAR_HEIGHT,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Notice } from '@/services/notices';

import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

function NoticeBar({ message: { message, action } }: { message: Notice }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const margins = {
    marginTop: insets.top,
    marginBottom: Math.max(keyboardHeight, insets.bottom + TAB_BAR_HEIGHT),
  };
  return (
    <View style={[styles.container, margins]}>
      <Row style={[styles.bar, action && styles.wideBar, { backgroundColor: colors.notice }]}>
        <AppText weight="semibold" color="onNotice" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          >
            <AppText weight="bold" color="noticeAction">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

/** Renders the notices that `showNotice` requests. */
export function NoticeHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      animationDuration={ANIMATION_DURATION_MS}
      MessageComponent={NoticeBar}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: RADII.button,
    paddingHorizontal: 20,
    boxShadow: SHADOWS.notice,
  },
  wideBar: { alignSelf: 'stretch' },
  message: { flexShrink: 1, paddingVertical: SPACING.small },
});
