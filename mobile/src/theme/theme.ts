import { colorsByScheme, radii, shadows, sizes, spacing } from './tokens.generated';

export type ColorScheme = keyof typeof colorsByScheme;
export type ColorName = keyof typeof colorsByScheme.light;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  shadows: typeof shadows;
}

function createTheme(colorScheme: ColorScheme): Theme {
  return { colorScheme, colors: colorsByScheme[colorScheme], spacing, radii, sizes, shadows };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
