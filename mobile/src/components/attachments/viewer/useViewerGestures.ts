import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ViewerGestureOptions {
  width: number;
  height: number;
  pageIndex: number;
  pageCount: number;
  isZoomed: boolean;
  onPageChange: (pageIndex: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  /** Moves the row of pages. */
  trackStyle: AnimatedStyle<ViewStyle>;
  /** Scales and moves the current photo. */
  zoomStyle: AnimatedStyle<ViewStyle>;
}

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_ZOOM_SCALE = 6;
/** A swipe ends where its release velocity would carry it within this time. */
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Swipe between pages, pinch or double-tap to zoom, and drag a zoomed photo; all on the UI thread. */
export function useViewerGestures(options: ViewerGestureOptions): ViewerGestures {
  const { width, height, pageIndex, pageCount, isZoomed, onPageChange, onZoomChange } = options;
  const pagePosition = useSharedValue(pageIndex);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => pagePosition.set(withTiming(pageIndex)), [pageIndex, pagePosition]);
  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(DEFAULT_ZOOM_SCALE));
    }
  }, [isZoomed, offsetX, offsetY, scale]);

  function movePhoto(deltaX: number, deltaY: number): void {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + deltaY, -height * overflowRatio, height * overflowRatio));
  }

  const pinch = Gesture.Pinch()
    .withTestId('photoPinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_ZOOM_SCALE);
      const scaleDelta = nextScale / scale.get() - 1;
      scale.set(nextScale);
      // Keeps the focal point stationary.
      movePhoto(
        (offsetX.get() + width / 2 - focalX) * scaleDelta,
        (offsetY.get() + height / 2 - focalY) * scaleDelta,
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .withTestId('photoPan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) movePhoto(changeX, changeY);
      else pagePosition.set(pagePosition.get() - changeX / width);
    })
    .onEnd(({ velocityX }) => {
      const projectedPosition = pagePosition.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / width;
      const step = scale.get() > 1 ? 0 : clamp(Math.round(projectedPosition - pageIndex), -1, 1);
      const nextIndex = clamp(pageIndex + step, 0, pageCount - 1);
      pagePosition.set(withTiming(nextIndex));
      if (nextIndex !== pageIndex) scheduleOnRN(onPageChange, nextIndex);
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photoDoubleTap')
    .numberOfTaps(2)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    trackStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: -pagePosition.get() * width }],
    })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: scale.get() },
      ],
    })),
  };
}
