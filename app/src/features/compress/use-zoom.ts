import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 4;

interface Point {
  x: number;
  y: number;
}

export interface Zoom {
  /** The content is scaled about the frame's centre, then moved by `x` and `y`. */
  view: SharedValue<Point & { scale: number }>;
  /** To be set from the layout of whatever holds `gesture`. */
  frame: SharedValue<{ width: number; height: number }>;
  gesture: ComposedGesture;
  zoomBy(factor: number): void;
}

/** Pinch, drag and double-tap, with the content always covering its frame. */
export function useZoom(): Zoom {
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });
  const frame = useSharedValue({ width: 0, height: 0 });

  return useMemo(() => {
    function show(x: number, y: number, scale: number): void {
      'worklet';
      const within = (offset: number, side: number): number => {
        const slack = (side * (scale - 1)) / 2;
        return Math.max(-slack, Math.min(slack, offset));
      };
      view.value = { x: within(x, frame.value.width), y: within(y, frame.value.height), scale };
    }

    /** Keeps what is under `point` where it is. */
    function zoomAt(point: Point, wanted: number): void {
      'worklet';
      const { x, y, scale } = view.value;
      const next = Math.max(1, Math.min(MAX_SCALE, wanted));
      const [fromCentreX, fromCentreY] = [point.x - frame.value.width / 2, point.y - frame.value.height / 2];
      show(
        fromCentreX + ((x - fromCentreX) * next) / scale,
        fromCentreY + ((y - fromCentreY) * next) / scale,
        next,
      );
    }

    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
      zoomAt({ x: focalX, y: focalY }, view.value.scale * scaleChange),
    );
    const drag = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        show(view.value.x + changeX, view.value.y + changeY, view.value.scale),
      );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((point) => zoomAt(point, view.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE));

    return {
      view,
      frame,
      gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
      zoomBy: (factor) =>
        zoomAt({ x: frame.value.width / 2, y: frame.value.height / 2 }, view.value.scale * factor),
    };
  }, [view, frame]);
}
