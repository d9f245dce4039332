import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PhotoImage } from '@/components/photos/PhotoImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  photoId: string;
  /** Called by a swipe while the photo is not zoomed: 1 for the next photo, -1 for the previous. */
  onSwipe: (offset: number) => void;
}

export function ZoomablePhoto({ photoId, onSwipe }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  /** Animates to `targetScale`, and moves the photo back within the screen. */
  function settleAtScale(targetScale: number): void {
    'worklet';
    const maxX = (width * (targetScale - 1)) / 2;
    const maxY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    translateX.set(withTiming(clamp(translateX.get(), -maxX, maxX)));
    translateY.set(withTiming(clamp(translateY.get(), -maxY, maxY)));
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      hasPinched.set(true);
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => settleAtScale(scale.get()),
  });
  const panGesture = usePanGesture({
    onBegin: () => hasPinched.set(false),
    onUpdate: ({ changeX, changeY }) => {
      translateX.set(translateX.get() + changeX);
      if (scale.get() > 1) translateY.set(translateY.get() + changeY);
    },
    onDeactivate: ({ translationX }) => {
      const isSwipe =
        scale.get() === 1 && !hasPinched.get() && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
      settleAtScale(scale.get());
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SWIPE_DISTANCE / 2,
    onActivate: () => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE),
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <PhotoImage photoId={photoId} size="full" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
