import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { type Tone, TONE_COLORS } from './tones';
import { useTheme } from '../../theme/ThemeProvider';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

const ICON_SIZE_RATIO = 0.46;

export function IconTile({
  icon,
  tone = 'neutral',
  size = 48,
  isRound = false,
}: IconTileProps): ReactNode {
  const { colors, radii } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? radii.full : radii.field };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
