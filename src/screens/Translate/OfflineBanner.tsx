import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

export function OfflineBanner(): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(STRINGS.translate.offlineTitle);
  return (
    <Row
      canWrap
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors.offlineBanner }]}
    >
      <Icon name="cloud-offline" size={20} color="onOfflineBanner" />
      <AppText weight="bold" color="onOfflineBanner">
        {STRINGS.translate.offlineTitle}
      </AppText>
      <AppText size="caption" color="onOfflineBanner">
        {STRINGS.translate.offlineBody}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-start',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: 14,
  },
});
