import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';

type SheetWithScrimProps = Omit<BottomSheetProps, 'animatedIndex' | 'onChange'>;

/** Dims the screen first, because a BottomSheet takes several frames to mount and measure. */
export function SheetWithScrim(props: SheetWithScrimProps): ReactNode {
  const { colors } = useTheme();
  const sheetIndex = useSharedValue(-1);
  const hasOpened = useSharedValue(false);
  // Once the sheet is open, the scrim fades as sheetIndex moves from 0 to -1.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: hasOpened.get() ? Math.min(1, sheetIndex.get() + 1) : 1,
  }));
  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      />
        <BottomSheet {...props} animatedIndex={sheetIndex} onChange={() => hasOpened.set(true)} />
    </>
  );
}
