import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  isRevealed: boolean;
  onPress: () => void;
}

/** Only reserves its width until a swipe starts, which keeps a row cheap to mount. */
export function RemoveAction({ label, isRevealed, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.container}>
      {isRevealed && (
        <Touchable
          label={label}
          onPress={onPress}
          style={[styles.button, { backgroundColor: colors.dangerFill }]}
        >
          <Icon name="trash-outline" color="onAccent" />
          <AppText adjustsFontSizeToFit numberOfLines={1} weight="semibold" color="onAccent">
            {label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 88,
    marginVertical: SPACING.gap / 2,
    marginRight: SPACING.screen,
    marginLeft: -SPACING.small,
  },
  button: { flex: 1, borderRadius: RADII.card },
});
