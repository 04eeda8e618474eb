import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Swatch } from '../../components/paint/Swatch';
import { getShowcasePaint } from '../../theme/showcasePaints';

const LID_SIZE = 72;
const LID_GAP = 10;
const LID_PITCH = LID_SIZE + LID_GAP;
const TILT_DEGREES = 12;
const MIN_HEIGHT = 2 * LID_PITCH;
const MAX_HEIGHT_FRACTION = 0.55;

/** A tilted grid of paint tins that runs off the top and both sides of the screen. */
export function PaintLidPattern(): ReactNode {
  const { width, height } = useWindowDimensions();
  const maxHeight = height * MAX_HEIGHT_FRACTION;
  const rowCount = Math.ceil(maxHeight / LID_PITCH) + 1;
  const columnCount = Math.ceil(width / LID_PITCH) + 4;
  // The tilt lowers the left end of the last row by this distance.
  const bottom = (width / 2) * Math.tan((TILT_DEGREES * Math.PI) / 180);

  return (
    <View aria-hidden style={[styles.frame, { maxHeight }]}>
      <View style={[styles.grid, { bottom }]}>
        {range(rowCount).map(rowIndex => (
          <View key={rowIndex} style={styles.row}>
            {range(columnCount).map(columnIndex => (
              <Swatch
                key={columnIndex}
                paint={getShowcasePaint(rowIndex, columnIndex)}
                size={LID_SIZE}
                radius={LID_SIZE / 2}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The large flexGrow takes the free height up to maxHeight before a sibling gets any.
  frame: { flexGrow: 100, minHeight: MIN_HEIGHT, alignItems: 'center', overflow: 'hidden' },
  grid: {
    position: 'absolute',
    flexDirection: 'column-reverse',
    gap: LID_GAP,
    transform: [{ rotate: `-${TILT_DEGREES}deg` }],
    transformOrigin: 'bottom',
  },
  row: { flexDirection: 'row', gap: LID_GAP },
});
