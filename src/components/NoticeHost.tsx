import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  LARGE_BUTTON_HEIGHT,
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
  const obscuredHeight = Math.max(keyboardHeight, insets.bottom + TAB_BAR_HEIGHT);
  // Only the lists have notices with an action; any other notice must clear the Translate button.
  const buttonHeight = action ? 0 : LARGE_BUTTON_HEIGHT + SPACING.gap;
  const marginBottom = obscuredHeight + buttonHeight + SPACING.gap;
  return (
    <Row style={[styles.bar, { backgroundColor: colors.notice, marginBottom }]}>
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
  );
}

/** Renders the notices that `showNotice` requests. */
export function NoticeHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="bottom"
      animated={!isMotionReduced}
      animationDuration={ANIMATION_DURATION_MS}
      MessageComponent={NoticeBar}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: SPACING.screen,
    borderRadius: RADII.button,
    paddingHorizontal: 20,
    boxShadow: SHADOWS.notice,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.small },
});
