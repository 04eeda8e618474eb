import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Swatch } from '../../components/paint/Swatch';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getShowcasePaint } from '../../theme/showcasePaints';

const LID_COUNT = 5;
const LID_SIZE = 56;
const SHOWCASE_COLUMN_INDEX = 5;

export function PaintLidRow(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {range(LID_COUNT).map(index => (
        <View key={index} style={styles.lid}>
          <Swatch
            paint={getShowcasePaint(index, SHOWCASE_COLUMN_INDEX)}
            size={LID_SIZE}
            radius={LID_SIZE / 2}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.lg },
  lid: {
    marginRight: -spacing.lg,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
