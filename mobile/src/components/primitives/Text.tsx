import { mapValues } from 'es-toolkit';
import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { fontFamilyByWeight, type FontWeight } from '../../theme/fonts';
import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/tokens.generated';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits one width, for numbers in columns. */
  isTabular?: boolean;
  ref?: Ref<NativeText>;
}

export const MAX_FONT_SCALE = 2;
// Large type is legible already, and at MAX_FONT_SCALE one word is wider than a phone.
const MAX_FONT_SIZE = 44;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        align && { textAlign: align },
        weight && { fontFamily: fontFamilyByWeight[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(
  mapValues(typography, ({ weight, ...metrics }) => ({
    ...metrics,
    fontFamily: fontFamilyByWeight[weight],
  })),
);
