import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Point, Size } from '../../../domain/color/geometry';
import { SAMPLE_FRACTION } from '../../../domain/color/photoSample';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface LoupeProps {
  photoUri: string;
  /** The photo's size on screen. */
  photoSize: Size;
  /** The sampled point; its coordinates run from 0 to 1. */
  position: SharedValue<Point>;
  isDragging: SharedValue<boolean>;
  sampledHex: string | undefined;
}

const RADIUS = 48;
const MAGNIFICATION = 3;
/** The distance between the loupe and the touch point during a drag. */
const DRAG_OFFSET_PT = 76;
const ANIMATION_CONFIG = { duration: 120 };

export function Loupe({
  photoUri,
  photoSize: { width, height },
  position,
  isDragging,
  sampledHex,
}: LoupeProps): ReactNode {
  const styles = useStyles();
  const sampleEdge = Math.max(width, height) * SAMPLE_FRACTION * MAGNIFICATION;
  const clearance = useDerivedValue(() =>
    withTiming(isDragging.get() ? DRAG_OFFSET_PT : 0, ANIMATION_CONFIG),
  );

  const loupeStyle = useAnimatedStyle(() => {
    const x = position.get().x * width;
    const y = position.get().y * height;
    // Near the top edge the offset rotates toward the center, to keep the loupe in bounds.
    const offsetY = Math.min(clearance.get(), Math.max(0, y - RADIUS));
    const offsetX = Math.sqrt(clearance.get() ** 2 - offsetY ** 2) * (x < width / 2 ? 1 : -1);
    return { transform: [{ translateX: x + offsetX }, { translateY: y - offsetY }] };
  });
  const magnifiedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: RADIUS - position.get().x * width * MAGNIFICATION },
      { translateY: RADIUS - position.get().y * height * MAGNIFICATION },
    ],
  }));

  return (
    <Animated.View style={[styles.loupe, loupeStyle]}>
      <View style={[styles.circle, styles.lens]}>
        <Animated.View style={magnifiedStyle}>
          <Image
            source={photoUri}
            accessibilityLabel=""
            style={{ width: width * MAGNIFICATION, height: height * MAGNIFICATION }}
          />
        </Animated.View>
      </View>
      {sampledHex && (
        <View style={[styles.circle, styles.colorRing, { borderColor: sampledHex }]} />
      )}
      <View style={[styles.circle, styles.outline]} />
      <View style={[styles.circle, styles.outline, styles.innerOutline]} />
      <View style={[styles.sampleFrame, { width: sampleEdge, height: sampleEdge }]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  loupe: {
    position: 'absolute',
    top: -RADIUS,
    left: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: `0 3px 12px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  circle: { ...StyleSheet.absoluteFill, borderRadius: radii.full },
  lens: { overflow: 'hidden', backgroundColor: colors.media },
  colorRing: { borderWidth: 12 },
  outline: { borderWidth: 2, borderColor: colors.onMedia },
  innerOutline: { margin: 11, borderWidth: 1.5 },
  sampleFrame: {
    borderWidth: 1.5,
    borderRadius: 3,
    borderColor: colors.onMedia,
    boxShadow: `0 0 0 1px ${colors.scrim}`,
  },
}));
