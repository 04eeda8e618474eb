import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { ScrollView as GestureScrollView } from 'react-native-gesture-handler';

import { Icon } from './Icon';
import type { SingleChoiceProps } from './option';
import { SheetContext } from './SheetContext';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When set, the default role is checkbox. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
}

interface ChipRowProps {
  /** Wraps onto more lines and has no side padding, for use in a card or sheet. */
  isWrapping?: boolean;
  children: ReactNode;
}

export function Chip({ label, onPress, isSelected, role, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One radio chip for each option. Place it in a ChipRow. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return options.map(option => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

export function ChipRow({ isWrapping = false, children }: ChipRowProps): ReactNode {
  const styles = useStyles();
  // On Android, a sheet's pan gesture cancels the scrolling of React Native's own ScrollView.
  const RowScrollView = use(SheetContext) ? GestureScrollView : ScrollView;
  if (isWrapping) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <RowScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </RowScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
