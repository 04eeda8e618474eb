import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';
import { SheetContext } from './SheetContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens.generated';

interface SheetFrameProps {
  title: string;
  /** Fixed heights; without them the sheet is as tall as its content. */
  snapPoints?: string[];
  /** True for changes held outside children; those inside use useSheetCloseGuard. */
  hasOwnChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export const MAX_SHEET_WIDTH = 600;
const ANIMATION_CONFIG = { duration: 250 };

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      // TalkBack cannot trigger the backdrop's tap gesture; screen readers use the Close button.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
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

export function SheetFrame({
  title,
  snapPoints,
  hasOwnChanges = false,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [changeCount, setChangeCount] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChanges = hasOwnChanges || changeCount > 0;
  const registerChange = useCallback(() => {
    setChangeCount(count => count + 1);
    return () => setChangeCount(count => count - 1);
  }, []);

  /** BottomSheet calls onClose once it has slid out. */
  function closeSheet(): void {
    setIsConfirming(false);
    Keyboard.dismiss();
    // Unlike close, forceClose is not interrupted when the keyboard hides.
    sheetRef.current?.forceClose();
  }

  function requestClose(): void {
    if (hasChanges) setIsConfirming(true);
    else closeSheet();
  }

  return (
    <>
      <Overlay label={title} onClose={requestClose}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={hasChanges ? InertBackdrop : Backdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enableBlurKeyboardOnGesture
          enableDynamicSizing={snapPoints === undefined}
          enablePanDownToClose={!hasChanges}
          keyboardBlurBehavior="restore"
          snapPoints={snapPoints}
          topInset={top + spacing.sm}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        >
          <SheetContext value={{ registerChange, requestClose }}>{children}</SheetContext>
        </BottomSheet>
      </Overlay>
      {isConfirming && (
        <DiscardDialog onDiscard={closeSheet} onKeepEditing={() => setIsConfirming(false)} />
      )}
    </>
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
