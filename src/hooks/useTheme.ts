import { createContext, use } from 'react';

import { type Colors, LIGHT_COLORS } from '@/constants/theme';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const ThemeContext = createContext<Theme>({ isDark: false, colors: LIGHT_COLORS });

export function useTheme(): Theme {
  return use(ThemeContext);
}
