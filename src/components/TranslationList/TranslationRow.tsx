import { memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '@/constants/theme';
import type { Translation } from '@/domain/translation';

import { Card } from '../Card';
import { StarButton } from '../StarButton';
import { RecordSummary } from './RecordSummary';
import { RemoveAction } from './RemoveAction';

export interface RowActions {
  /** The label of the swipe action and of the matching accessibility action. */
  removeLabel: string;
  onRemove: (record: Translation) => void;
  onToggleFavorite: (record: Translation) => void;
}

interface Props extends RowActions {
  record: Translation;
  onOpen: (record: Translation) => void;
}

export const TranslationRow = memo(function TranslationRow({
  record,
  removeLabel,
  onRemove,
  onToggleFavorite,
  onOpen,
}: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  // The list reuses this component for other records, which must not stay swiped.
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === record.id;

  useLayoutEffect(() => {
    if (swipedId === null || isSwiped) return;
    // `reset` moves the row back at once; only `close` also ends the interception of taps.
    swipeable.current?.reset();
    swipeable.current?.close();
  }, [swipedId, isSwiped]);

  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={8}
      renderRightActions={() => (
        <RemoveAction label={removeLabel} isRevealed={isSwiped} onPress={() => onRemove(record)} />
      )}
      onSwipeableOpenStartDrag={() => setSwipedId(record.id)}
      onSwipeableClose={() => setSwipedId(null)}
      childrenContainerStyle={styles.content}
    >
      <Card style={styles.card}>
        <RecordSummary
          record={record}
          accessibilityActions={[{ name: 'remove', label: removeLabel }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'remove') onRemove(record);
          }}
          disabled={isSwiped}
          onPress={() => onOpen(record)}
        />
        <StarButton
          isFavorite={record.isFavorite}
          onPress={() => onToggleFavorite(record)}
          style={styles.star}
        />
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap / 2 },
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  star: { position: 'absolute', top: 0, right: 4 },
});
