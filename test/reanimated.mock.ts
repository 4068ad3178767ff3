import { useState } from 'react';
import { View } from 'react-native';

// The library's own mock imports the whole library, which is a third of the suite's transform time.
// This one has only what the app and react-native-gesture-handler call.

export default { View, createAnimatedComponent: (Component) => Component };

export const useReducedMotion = () => false;
export const useAnimatedStyle = (getStyle) => getStyle();
export const useEvent = () => () => {};

export function useSharedValue(initialValue) {
  const [sharedValue] = useState({ value: initialValue, get: () => initialValue });
  return sharedValue;
}
