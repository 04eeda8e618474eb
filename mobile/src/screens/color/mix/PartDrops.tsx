import { range } from 'es-toolkit';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MixRecipe } from '../../../domain/mix/recipe';
import { useTheme } from '../../../theme/ThemeProvider';

/** One drop for each part, in the color of its paint. */
export function PartDrops({ components }: Pick<MixRecipe, 'components'>): ReactNode {
  const { colors } = useTheme();
  const hexes = components.flatMap(({ paint, parts }) => range(parts).map(() => paint.hex));
  return (
    <View aria-hidden style={styles.drops}>
      {hexes.map((hex, index) => (
        <View key={index} style={styles.drop}>
          <Droplet size={24} fill={hex} color={colors.swatchBorder} strokeWidth={1.5} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drops: { flexDirection: 'row', flexWrap: 'wrap' },
  drop: { marginRight: -7 },
});
