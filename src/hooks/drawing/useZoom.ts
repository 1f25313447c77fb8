import { useCallback, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  FITTED_ZOOM,
  panZoom,
  scaleZoom,
  type Zoom,
  type ZoomLimits,
} from '@/services/drawing/zoom';

const ANIMATION = { duration: 180 };
/** Of the largest scale, at which labels are comfortable to read. */
const DOUBLE_TAP_SCALE_FRACTION = 0.5;
/** A pan of this fraction of the viewport redraws the drawing before the finger lifts. */
export const REDRAW_DISTANCE_FRACTION = 0.2;

interface ZoomControl {
  /** Follows the fingers on the UI thread. */
  liveZoom: SharedValue<Zoom>;
  /** The zoom that React draws sharply. */
  settledZoom: Zoom;
  gesture: ComposedGesture;
  zoomBy: (factor: number) => void;
}

/** Pinch, pan and double-tap. `limits` must keep its identity between renders. */
export function useZoom(limits: ZoomLimits): ZoomControl {
  const liveZoom = useSharedValue(FITTED_ZOOM);
  const reportedZoom = useSharedValue(FITTED_ZOOM);
  const [settledZoom, setSettledZoom] = useState(FITTED_ZOOM);

  const reportZoom = useCallback(
    (zoom: Zoom) => {
      'worklet';
      reportedZoom.set(zoom);
      scheduleOnRN(setSettledZoom, zoom);
    },
    [reportedZoom],
  );

  const animateZoom = useCallback(
    (zoom: Zoom) => {
      'worklet';
      liveZoom.set(withTiming({ scale: zoom.scale, x: zoom.x, y: zoom.y }, ANIMATION));
      reportZoom(zoom);
    },
    [liveZoom, reportZoom],
  );

  const gesture = useMemo(() => {
    const redrawDistance =
      REDRAW_DISTANCE_FRACTION * Math.min(limits.viewport.width, limits.viewport.height);
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, { x: focalX, y: focalY }, limits));
      })
      .onEnd(() => reportZoom(liveZoom.get()));
    const pan = Gesture.Pan()
      // Android otherwise follows one finger, and drifts during a pinch.
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const zoom = panZoom(liveZoom.get(), { x: changeX, y: changeY }, limits);
        const { x, y } = reportedZoom.get();
        liveZoom.set(zoom);
        if (Math.hypot(zoom.x - x, zoom.y - y) > redrawDistance) reportZoom(zoom);
      })
      .onEnd(() => reportZoom(liveZoom.get()));
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const zoom = liveZoom.get();
        const factor = zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE_FRACTION * limits.maxScale;
        animateZoom(scaleZoom(zoom, factor, { x, y }, limits));
      });
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
  }, [limits, liveZoom, reportedZoom, reportZoom, animateZoom]);

  const zoomBy = (factor: number): void => {
    const center = { x: limits.viewport.width / 2, y: limits.viewport.height / 2 };
    animateZoom(scaleZoom(settledZoom, factor, center, limits));
  };

  return { liveZoom, settledZoom, gesture, zoomBy };
}
