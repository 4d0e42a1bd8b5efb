import { memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADII, SPACING } from '@/constants/theme';
import type { Translation } from '@/domain/translation';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { StarButton } from '../StarButton';
import { Touchable } from '../Touchable';
import { RecordSummary } from './RecordSummary';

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
  const { colors } = useTheme();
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

  function renderRemoveAction(): ReactNode {
    return (
      <Touchable
        label={removeLabel}
        aria-hidden={!isSwiped}
        disabled={!isSwiped}
        onPress={() => onRemove(record)}
        style={[
          styles.removeAction,
          { backgroundColor: colors.dangerFill, opacity: isSwiped ? 1 : 0 },
        ]}
      >
        <Icon name="trash-outline" color="onAccent" />
        <AppText weight="semibold" color="onAccent">
          {removeLabel}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={8}
      renderRightActions={renderRemoveAction}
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
  removeAction: {
    minWidth: 84,
    marginVertical: SPACING.gap / 2,
    marginRight: SPACING.screen,
    marginLeft: -SPACING.small,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.card,
  },
});
