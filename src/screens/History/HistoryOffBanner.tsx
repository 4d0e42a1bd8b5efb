import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { TitledText } from '@/components/TitledText';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { useSettings } from '@/hooks/useStores';

export function HistoryOffBanner(): ReactNode {
  const isHistoryEnabled = useSettings((state) => state.values.historyEnabled);
  const updateSettings = useSettings((state) => state.updateSettings);
  if (isHistoryEnabled) return null;
  return (
    <Card isTinted style={styles.card}>
      <Row>
        <TitledText title={STRINGS.history.offTitle} body={STRINGS.history.offBody} />
        <Button
          variant="elevated"
          label={STRINGS.history.turnOn}
          onPress={() => updateSettings({ historyEnabled: true })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.screen, marginVertical: SPACING.gap / 2 },
});
