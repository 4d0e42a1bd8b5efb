import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Row';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { useVoiceInput } from '@/hooks/useStores';

const SHEET_PADDING = 20;

export interface SheetActions {
  dismissLabel?: string;
  mainAction?: Pick<ButtonProps, 'label' | 'icon' | 'disabled' | 'onPress'>;
}

/** Scrollable content above buttons that stay visible on a small screen. */
export function SheetContent({
  dismissLabel = STRINGS.common.cancel,
  mainAction,
  children,
}: PropsWithChildren<SheetActions>): ReactNode {
  const endVoiceInput = useVoiceInput((state) => state.endVoiceInput);
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Row canWrap style={styles.actions}>
        <Button
          isLarge
          variant="outlined"
          label={dismissLabel}
          onPress={() => endVoiceInput()}
          style={styles.action}
        />
        {mainAction && <Button isLarge variant="filled" style={styles.action} {...mainAction} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.small, paddingHorizontal: SHEET_PADDING },
  actions: {
    columnGap: SPACING.gap,
    rowGap: SPACING.small,
    padding: SHEET_PADDING,
    paddingBottom: 0,
  },
  action: { flexGrow: 1, minWidth: '47%' },
});
