import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MOST_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Pinch, pan and double tap on a frame, whose content takes `style`. */
export function useZoom() {
  const centre = useSharedValue({ x: 0, y: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const keptInFrame = (scale: number, x: number, y: number) => {
    'worklet';
    const spareX = centre.get().x * (scale - 1);
    const spareY = centre.get().y * (scale - 1);
    return {
      scale,
      x: clamp(x, -spareX, spareX),
      y: clamp(y, -spareY, spareY),
    };
  };

  /** Scales about a point of the frame, which stays under the finger. */
  const scaled = (factor: number, focus: { x: number; y: number }) => {
    'worklet';
    const now = view.get();
    const scale = clamp(now.scale * factor, 1, MOST_SCALE);
    const growth = scale / now.scale;
    const x = focus.x - centre.get().x;
    const y = focus.y - centre.get().y;
    return keptInFrame(
      scale,
      x - (x - now.x) * growth,
      y - (y - now.y) * growth,
    );
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      view.set(scaled(scaleChange, { x: focalX, y: focalY }));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = view.get();
      view.set(keptInFrame(scale, x + changeX, y + changeY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const factor = view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      view.set(withTiming(scaled(factor, { x, y })));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      centre.set({ x: layout.width / 2, y: layout.height / 2 }),
    zoomBy: (factor: number) =>
      view.set(withTiming(scaled(factor, centre.get()))),
  };
}
