import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from './accessibility';
import { Text } from './Text';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, filled box and message that all form fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  style,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = Boolean(error);
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="metadata" color="tertiaryText">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        {children}
      </View>
      {hasError && (
        <Text role="alert" variant="metadata" color="errorText">
          {error}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="metadata" color="tertiaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.field,
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surfaceVariant,
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.errorText },
}));
