import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../../theme/theme';
import { spacing } from '../../theme/tokens.generated';

export interface ListRowProps {
  label: string;
  description?: string;
  descriptionColor?: ColorName;
  /** Trailing text, such as the current value of a setting. */
  value?: string;
  icon?: LucideIcon;
  /** An IconTile, swatch or thumbnail. */
  leading?: ReactNode;
  /** Must not be a control when onPress is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without trailing content. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  'aria-checked'?: boolean;
}

export function ListRow({
  label,
  description,
  descriptionColor = 'tertiaryText',
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isChevronVisible = hasChevron ?? (onPress !== undefined && !trailing && !isDestructive);
  const content = (
    <>
      {icon && <Icon icon={icon} size={21} color={isDestructive ? 'errorText' : 'secondaryText'} />}
      {leading}
      <View style={styles.texts}>
        <Text weight={leading ? 600 : 500} color={isDestructive ? 'errorText' : 'text'}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="metadata" color={descriptionColor}>
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="tertiaryText" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isChevronVisible && <Icon icon={ChevronRight} size={18} color="neutral" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
