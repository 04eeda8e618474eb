import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../../theme/createThemedStyles';

/** Fractions of the surface's width and height, from its top left corner. */
interface SurfacePoint {
  x: number;
  y: number;
}

interface ColorPickerSurfaceProps {
  height: number;
  point: SurfacePoint;
  thumbColor: string;
  /** Keeps the thumb at point.y, as on a slider. */
  isHorizontal?: boolean;
  onChange: (point: SurfacePoint) => void;
  children: ReactNode;
}

const THUMB_SIZE = 28;

/** A surface with a thumb that follows a drag on the UI thread. */
export function ColorPickerSurface({
  height,
  point: { x, y },
  thumbColor,
  isHorizontal = false,
  onChange,
  children,
}: ColorPickerSurfaceProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const thumbPoint = useSharedValue({ x, y });
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) thumbPoint.set({ x, y });
  }, [x, y, isDragging, thumbPoint]);

  const moveThumb = (event: SurfacePoint): void => {
    'worklet';
    const newPoint = {
      x: clamp(event.x / width, 0, 1),
      y: isHorizontal ? y : clamp(event.y / height, 0, 1),
    };
    isDragging.set(true);
    thumbPoint.set(newPoint);
    scheduleOnRN(onChange, newPoint);
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb)
    .onFinalize(() => isDragging.set(false));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: thumbPoint.get().x * width },
      { translateY: thumbPoint.get().y * height },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.surface, { height }]}
      >
        {children}
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  surface: { justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    top: -THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderColor: colors.onMedia,
    borderRadius: radii.full,
    borderWidth: 3,
    boxShadow: `0 0 0 1px ${colors.swatchBorder}, ${shadows.floating}`,
  },
}));
