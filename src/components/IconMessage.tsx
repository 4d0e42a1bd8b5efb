import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  body: string;
}

/** The message of a dialog or sheet. */
export function IconMessage({ icon, title, body }: Props): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.surfaceAccent }]}>
        <Icon name={icon} size={36} />
      </View>
      <AppText isCentered role="heading" size="heading" weight="bold">
        {title}
      </AppText>
      <AppText isCentered color="onSurfaceVariant">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.small },
  iconCircle: {
    width: 80,
    height: 80,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
