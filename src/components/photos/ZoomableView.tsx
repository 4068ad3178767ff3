import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Zooms its content on a pinch or a double tap, and pans it while it is zoomed. */
export function ZoomableView({ children }: PropsWithChildren): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Limits the offsets, so that the content always covers the view. */
  function setZoom(requestedScale: number, x: number, y: number): void {
    'worklet';
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    zoom.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { scale, x, y } = zoom.get();
    setZoom(scale * scaleChange, x * scaleChange, y * scaleChange);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      setZoom(scale, x + changeX, y + changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => setZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
