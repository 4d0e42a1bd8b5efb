import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useStores';
import { type Theme, ThemeContext } from '@/hooks/useTheme';

function createThemes(base: MD3Theme, colors: Colors): { app: Theme; paper: MD3Theme } {
  const paperColors = {
    ...base.colors,
    primary: colors.accent,
    backdrop: colors.scrim,
    outlineVariant: colors.outline,
  };
  return { app: { isDark: base.dark, colors }, paper: { ...base, colors: paperColors } };
}

const LIGHT_THEMES = createThemes(MD3LightTheme, LIGHT_COLORS);
const DARK_THEMES = createThemes(MD3DarkTheme, DARK_COLORS);
const COLOR_SCHEMES = { default: 'light', dark: 'dark', system: 'auto' } as const;

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { system } = useServices();
  const setting = useSettings((state) => state.values.theme);
  const systemScheme = useColorScheme();
  const isDark = (setting === 'system' ? systemScheme : setting) === 'dark';
  const themes = isDark ? DARK_THEMES : LIGHT_THEMES;

  useEffect(() => {
    system.setColorScheme(COLOR_SCHEMES[setting]);
  }, [system, setting]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(themes.app.colors.background);
  }, [themes]);

  return (
    <ThemeContext value={themes.app}>
      <PaperProvider theme={themes.paper}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
