import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** The real drag runs on the UI thread. This exposes the swipe callbacks to `fireEvent`. */
export default function SwipeableMock({
  renderRightActions,
  children,
  ref: _ref,
  ...props
}: PropsWithChildren<{ renderRightActions: () => ReactNode; ref: unknown }>) {
  return (
    <View testID="swipeable" {...props}>
      {children}
      {renderRightActions()}
    </View>
  );
}
