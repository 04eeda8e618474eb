import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { useSheetCloseGuard } from './SheetContext';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { fontFamilyByWeight } from '../../theme/fonts';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as `1 /` for a scale. */
  prefix?: string;
  /** A unit or a control after the value. */
  suffix?: ReactNode;
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  isEmphasized = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [initialValue] = useState(inputProps.value);
  useSheetCloseGuard(inputProps.value !== initialValue);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
      <View style={styles.row}>
        {prefix !== undefined && (
          <Text variant={isEmphasized ? 'header' : 'button'} weight={isEmphasized ? 600 : 400}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[isEmphasized && styles.emphasized, inputProps.multiline && styles.multiline]}
        />
        {typeof suffix === 'string' ? <Text color="tertiaryText">{suffix}</Text> : suffix}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  emphasized: { fontFamily: fontFamilyByWeight[600], fontSize: 17 },
  multiline: {
    minHeight: 120,
    maxHeight: 280,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
