import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createMapFrame } from './mapFrame';
import { readableWidthStyle, Skeleton, SkeletonRows } from '../../../components/primitives';

export function MapSkeleton(): ReactNode {
  const { height, radius } = createMapFrame(useWindowDimensions());
  return (
    <View style={readableWidthStyle}>
      <View style={[styles.canvas, { height }]}>
        <Skeleton width={2 * radius} height={2 * radius} radius={radius} />
      </View>
      <SkeletonRows rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { alignItems: 'center', justifyContent: 'center' } });
