import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { clamp } from 'es-toolkit';
import { useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from './Text';
import { sizes, spacing } from '../../theme/tokens.generated';

interface ContentStyleOptions {
  /** Uses the full window width instead of the readable width. */
  isWide?: boolean;
  /** false lets rows run from edge to edge. */
  isPadded?: boolean;
}

const MIN_REGULAR_LAYOUT_WIDTH = 360;
const MIN_TWO_COLUMN_WIDTH = 280;

export const readableWidthStyle: ViewStyle = {
  width: '100%',
  maxWidth: sizes.readableWidth,
  alignSelf: 'center',
};

/** Puts short texts on one line for as long as they fit. */
export const wrappingLineStyle: ViewStyle = {
  flexShrink: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: 6,
};

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutWidth;
}

/** True on a small phone, and on any phone whose text size leaves as few characters on a line. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_LAYOUT_WIDTH;
}

/** True when the text is too large for a row to hold two columns of it. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

/** The factor by which Text is enlarged. The system's fontScale exceeds 3 on iOS. */
export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}

/** The bottom safe-area inset, or 0 on a screen whose tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The contentContainerStyle of a screen's scroll view or list. */
export function useContentStyle({
  isWide = false,
  isPadded = true,
}: ContentStyleOptions = {}): ViewStyle {
  const padding = isPadded ? spacing.lg : 0;
  return {
    ...(isWide ? null : readableWidthStyle),
    flexGrow: 1,
    paddingTop: padding,
    paddingHorizontal: padding,
    paddingBottom: spacing.xl + useBottomInset(),
  };
}
