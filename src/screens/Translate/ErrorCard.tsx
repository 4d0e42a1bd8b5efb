import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { REQUEST_ERROR_MESSAGES } from '@/constants/errorMessages';
import { STRINGS } from '@/constants/strings';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDraft, useIsOffline } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { RequestErrorCode } from '@/services/api/requestError';

export function ErrorCard({ errorCode }: { errorCode: RequestErrorCode }): ReactNode {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const translateInput = useDraft((state) => state.translateInput);
  const message = REQUEST_ERROR_MESSAGES[errorCode];
  useAnnouncement(message);

  return (
    <Card style={[styles.card, { borderColor: colors.dangerOutline }]}>
      <Row canWrap style={styles.row}>
        <Icon name="alert-circle" size={28} color="danger" />
        <AppText role="alert" weight="semibold" style={styles.message}>
          {message}
        </AppText>
        <Button
          variant="tonal"
          label={STRINGS.common.retry}
          disabled={isOffline}
          onPress={translateInput}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  row: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'flex-end',
    columnGap: SPACING.gap,
    rowGap: SPACING.small,
  },
  // Retry moves to its own line if the message would be narrower than its basis.
  message: { flexGrow: 1, flexBasis: 150 },
});
