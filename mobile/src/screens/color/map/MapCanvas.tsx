import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ChromaRings, HueDisc } from './HueDisc';
import { convertTouchToView, type MapFrame } from './mapFrame';
import { animateViewport, type MapCamera } from './useMapCamera';
import type { Point } from '../../../domain/color/geometry';
import {
  convertViewToDisc,
  FULL_VIEWPORT,
  MAX_ZOOM,
  panViewport,
  ZOOM_STEP,
  zoomViewport,
} from '../../../domain/color/mapViewport';

interface MapCanvasProps {
  frame: MapFrame;
  camera: MapCamera;
  onTap: (discPoint: Point) => void;
  /** Laid out in the bounding square of the zoomed disc. */
  children: ReactNode;
}

const MAX_TAP_MOVEMENT_PT = 12;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

function createMapGesture(
  frame: MapFrame,
  liveViewport: MapCamera['liveViewport'],
  onTap: MapCanvasProps['onTap'],
): ComposedGesture {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = convertTouchToView(frame, { x: focalX, y: focalY });
    liveViewport.set(zoomViewport(liveViewport.get(), scaleChange, focalPoint));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const offset = { x: changeX / frame.radius, y: changeY / frame.radius };
      liveViewport.set(panViewport(liveViewport.get(), offset));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(2 * MAX_TAP_MOVEMENT_PT)
    .onStart(touch => {
      const viewport = liveViewport.get();
      const zoomedViewport = zoomViewport(viewport, ZOOM_STEP, convertTouchToView(frame, touch));
      animateViewport(liveViewport, viewport.zoom < MAX_ZOOM ? zoomedViewport : FULL_VIEWPORT);
    });
  const tap = Gesture.Tap()
    .withTestId('mapTap')
    .maxDistance(MAX_TAP_MOVEMENT_PT)
    .onStart(touch => {
      scheduleOnRN(onTap, convertViewToDisc(liveViewport.get(), convertTouchToView(frame, touch)));
    });
  // tap does not wait for doubleTap to fail, so a dot opens without delay.
  const taps = Gesture.Simultaneous(doubleTap, tap);
  // A tap tracks the midpoint of all fingers, so without the race a quick pinch also counts as one.
  return Gesture.Race(Gesture.Simultaneous(pinch, pan), taps);
}

/** The UI thread scales the disc but resizes the layer of children, so they keep their own size. */
export function MapCanvas({ frame, camera, onTap, children }: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { liveViewport } = camera;
  const { radius } = frame;

  const discStyle = useAnimatedStyle(() => {
    const { centerX, centerY, zoom } = liveViewport.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: -centerX * radius },
        { translateY: -centerY * radius },
      ],
    };
  });
  // The rings fade as the scale widens their lines.
  const ringsStyle = useAnimatedStyle(() => ({ opacity: 1 / liveViewport.get().zoom }));
  const dotLayerStyle = useAnimatedStyle(() => {
    const { centerX, centerY, zoom } = liveViewport.get();
    const discRadiusPt = radius * zoom;
    return {
      width: 2 * discRadiusPt,
      height: 2 * discRadiusPt,
      transform: [
        { translateX: -(1 + centerX) * discRadiusPt },
        { translateY: -(1 + centerY) * discRadiusPt },
      ],
    };
  });

  return (
    <GestureDetector gesture={createMapGesture(frame, liveViewport, onTap)}>
      <View
        accessible
        role="img"
        aria-label={t('color.map.description')}
        style={[styles.canvas, { height: frame.height }]}
      >
        <Animated.View style={[styles.layer, discStyle]}>
          <HueDisc radius={radius} />
          <Animated.View style={[styles.layer, ringsStyle]}>
            <ChromaRings radius={radius} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.dotLayer, dotLayerStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  dotLayer: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
});
