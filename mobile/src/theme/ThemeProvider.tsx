import { createContext, type ReactNode, useContext } from 'react';

import { type ColorScheme, type Theme, themes } from './theme';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
