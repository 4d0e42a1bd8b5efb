import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { FavoritesScreen } from '@/screens/Favorites/FavoritesScreen';
import { HistoryScreen } from '@/screens/History/HistoryScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { TranslateScreen } from '@/screens/Translate/TranslateScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  return (
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        <Tabs.Screen name="Translate" component={TranslateScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
        <Tabs.Screen name="Favorites" component={FavoritesScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
