import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, useContext } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { SheetContext } from './SheetContext';
import { MAX_FONT_SCALE } from './Text';
import { fontFamilyByWeight } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeProvider';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

// A sheet moves above the keyboard only for its own input component, whose ref type differs.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** The undecorated input inside TextField and SearchBar. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const Input = useContext(SheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      cursorColor={colors.text}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.tertiaryText}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fontFamilyByWeight[400],
    fontSize: 16,
  },
});
