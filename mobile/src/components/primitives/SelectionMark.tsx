import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** The ring of a radio or checkbox row. The row itself carries the role and state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.tertiaryText,
    borderRadius: radii.full,
    borderWidth: 1.25,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
