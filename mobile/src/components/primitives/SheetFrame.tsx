import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { SheetContext } from './SheetContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens.generated';

interface SheetFrameProps {
  title: string;
  /** Fixed heights; without them the sheet is as tall as its content. */
  snapPoints?: string[];
  onClose: () => void;
  children: ReactNode;
}

export const MAX_SHEET_WIDTH = 600;
const ANIMATION_CONFIG = { duration: 250 };

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function InertBackdrop({ style }: BottomSheetBackdropProps): ReactNode {
  return <View onTouchEnd={Keyboard.dismiss} style={[style, useStyles().backdrop]} />;
}

// The library's background and handle have accessibility labels in English only.
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function SheetFrame({ title, snapPoints, onClose, children }: SheetFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // Once text is edited, a stray tap or swipe must not discard it; the Close button still does.
  const [hasEditedText, setHasEditedText] = useState(false);
  const sheet = useMemo(() => ({ onTextEdit: () => setHasEditedText(true) }), []);
  // A keyboard that the screen left open would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={hasEditedText ? InertBackdrop : Backdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableBlurKeyboardOnGesture
        enableDynamicSizing={snapPoints === undefined}
        enablePanDownToClose={!hasEditedText}
        keyboardBlurBehavior="restore"
        snapPoints={snapPoints}
        topInset={top + spacing.xl}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      >
        <SheetContext value={sheet}>{children}</SheetContext>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
}));
