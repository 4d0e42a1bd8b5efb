import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { STRINGS } from '@/constants/strings';
import { RADII, SHADOWS, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { TabName } from './routes';

const TAB_ICONS = {
  Translate: 'language',
  History: 'time',
  Favorites: 'star',
  Settings: 'settings',
} as const satisfies Record<TabName, IconName>;

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactNode {
  const { colors } = useTheme();
  const icon = TAB_ICONS[name];
  return (
    <Touchable
      role="tab"
      label={STRINGS.tabs[name]}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.surfaceAccent }]}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          color={isSelected ? 'accentIcon' : 'onSurfaceVariant'}
        />
      </View>
      <AppText
        adjustsFontSizeToFit
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        size="small"
        weight="semibold"
        color={isSelected ? 'accentText' : 'onSurfaceVariant'}
      >
        {STRINGS.tabs[name]}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <View role="navigation" style={{ backgroundColor: colors.background }}>
      <View
        role="tablist"
        testID="tab-bar"
        style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopLeftRadius: RADII.tabBar,
    borderTopRightRadius: RADII.tabBar,
    boxShadow: SHADOWS.tabBar,
  },
  tab: { flex: 1, minHeight: TAB_BAR_HEIGHT, paddingTop: SPACING.small },
  // Without overflow clipping, Android drops the radius when the background color is added later.
  indicator: {
    width: 58,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
