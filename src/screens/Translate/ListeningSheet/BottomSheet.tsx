import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from '@/components/FadeIn';
import { MotionView } from '@/components/MotionView';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const DISMISS_DISTANCE = 80;

interface Props extends PropsWithChildren {
  label: string;
  /** Called for Android's back button, a tap outside the sheet, and a downward drag. */
  onDismiss: () => void;
}

export function BottomSheet({ label, onDismiss, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragOffset = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const drag = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => dragDistance.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onDismiss();
      else dragDistance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });

  const surface = {
    backgroundColor: colors.surface,
    paddingBottom: insets.bottom + SPACING.screen,
  };
  // The modal has no native animation: iOS cannot present a dialog while a dismissal is running.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      testID="bottom-sheet"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top }]}>
        <MotionView
          from={{ opacity: 0 }}
          animate={{ opacity: 1 }}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </MotionView>
        <FadeIn style={styles.container}>
          <Animated.View
            onAccessibilityEscape={onDismiss}
            style={[styles.sheet, surface, dragOffset]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={[styles.handle, { backgroundColor: colors.inactiveTrack }]} />
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </FadeIn>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  container: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.screen },
  handle: { width: 40, height: 4, borderRadius: 2 },
});
