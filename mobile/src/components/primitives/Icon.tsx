import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import type { ColorName } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

// The stroke scales with the icon, so a small icon needs a wider one to stay legible.
const MAX_SMALL_SIZE = 14;

/** A decorative icon; the control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  fill,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      strokeWidth={size <= MAX_SMALL_SIZE ? 2.6 : 1.9}
    />
  );
});
