import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/SectionHeading';
import { Touchable } from '@/components/Touchable';
import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { THEME_SETTINGS, type ThemeSetting } from '@/domain/settings';
import { useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const THEME_ICONS: Record<ThemeSetting, IconName> = {
  default: 'sunny-outline',
  dark: 'moon-outline',
  system: 'phone-portrait-outline',
};

function ThemeOption({ theme }: { theme: ThemeSetting }): ReactNode {
  const { colors } = useTheme();
  const isSelected = useSettings((state) => state.values.theme === theme);
  const updateSettings = useSettings((state) => state.updateSettings);
  const label = STRINGS.settings.themes[theme];
  const surface = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.surfaceAccent }
    : { borderColor: colors.outline };
  const contentColor = isSelected ? 'accentText' : 'onSurfaceVariant';

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => updateSettings({ theme })}
      style={[styles.option, surface]}
    >
      <Icon name={THEME_ICONS[theme]} color={contentColor} />
      <AppText weight="semibold" color={contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ThemeCard(): ReactNode {
  return (
    <Card>
      <SectionHeading>{STRINGS.settings.theme}</SectionHeading>
      <Row canWrap role="radiogroup" aria-label={STRINGS.settings.theme} style={styles.options}>
        {THEME_SETTINGS.map((theme) => (
          <View key={theme} style={styles.column}>
            <ThemeOption theme={theme} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: 4, rowGap: SPACING.small },
  column: { flexGrow: 1, minWidth: '31%' },
  option: {
    borderWidth: 1,
    borderRadius: 14,
    paddingHorizontal: SPACING.small,
    paddingTop: 10,
    paddingBottom: 4,
  },
});
