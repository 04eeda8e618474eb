import { throttle } from 'es-toolkit';
import { startTransition, useEffect, useMemo, useState } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FULL_VIEWPORT, type MapViewport } from '../../../domain/color/mapViewport';

export interface MapCamera {
  /** Changes on the UI thread with every frame of a gesture or an animation. */
  liveViewport: SharedValue<MapViewport>;
  /** Follows liveViewport at most every REDRAW_INTERVAL_MS; the dots are merged for it. */
  viewport: MapViewport;
}

const REDRAW_INTERVAL_MS = 100;
const ANIMATION_CONFIG = { duration: 250 };

export function animateViewport(
  liveViewport: MapCamera['liveViewport'],
  target: MapViewport,
): void {
  'worklet';
  liveViewport.set(withTiming({ ...target }, ANIMATION_CONFIG));
}

export function useMapCamera(): MapCamera {
  const liveViewport = useSharedValue(FULL_VIEWPORT);
  const [viewport, setViewport] = useState(FULL_VIEWPORT);
  const requestRedraw = useMemo(
    () =>
      throttle(
        (nextViewport: MapViewport) => startTransition(() => setViewport(nextViewport)),
        REDRAW_INTERVAL_MS,
      ),
    [],
  );

  useAnimatedReaction(
    () => liveViewport.get(),
    nextViewport => scheduleOnRN(requestRedraw, nextViewport),
  );
  useEffect(() => requestRedraw.cancel, [requestRedraw]);

  return { liveViewport, viewport };
}
