import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 70;
const TIMING = { duration: 200 };

interface Size {
  width: number;
  height: number;
}

export interface SwipeHandlers {
  /** `step` is 1 for a swipe towards the next photo, and -1 for the previous one. */
  onSwipeSideways: (step: number) => void;
  onSwipeDown: () => void;
}

/** Pinch, double tap and pan for content centred in a viewport. Unzoomed, a pan is a swipe. */
export function useZoomGesture(
  { width, height }: Size,
  { width: viewportWidth, height: viewportHeight }: Size,
  { onSwipeSideways, onSwipeDown }: SwipeHandlers,
): { gesture: ComposedGesture; zoomStyle: AnimatedStyle<ViewStyle> } {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  /** The offset that keeps the point under the fingers in place while the scale changes. */
  function getZoomedOffset(nextScale: number, focalX: number, focalY: number): [number, number] {
    'worklet';
    const growth = nextScale / scale.get() - 1;
    return [
      offsetX.get() - (focalX - viewportWidth / 2 - offsetX.get()) * growth,
      offsetY.get() - (focalY - viewportHeight / 2 - offsetY.get()) * growth,
    ];
  }

  /** Animates to the nearest offset at which no edge of the content is inside the viewport. */
  function animateZoom(nextScale: number, x: number, y: number): void {
    'worklet';
    const maxX = Math.max(0, (width * nextScale - viewportWidth) / 2);
    const maxY = Math.max(0, (height * nextScale - viewportHeight) / 2);
    scale.set(withTiming(nextScale, TIMING));
    offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING));
    offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING));
  }

  const pinch = Gesture.Pinch()
    .onChange(event => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const [x, y] = getZoomedOffset(nextScale, event.focalX, event.focalY);
      hasPinched.set(true);
      offsetX.set(x);
      offsetY.set(y);
      scale.set(nextScale);
    })
    .onEnd(() => animateZoom(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => hasPinched.set(false))
    .onChange(event => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(({ translationX, translationY }) => {
      animateZoom(scale.get(), offsetX.get(), offsetY.get());
      if (scale.get() > 1 || hasPinched.get()) return;
      if (Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY))) {
        scheduleOnRN(onSwipeSideways, translationX < 0 ? 1 : -1);
      } else if (translationY > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipeDown);
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(event => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const [x, y] = getZoomedOffset(nextScale, event.x, event.y);
      animateZoom(nextScale, x, y);
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), zoomStyle };
}
