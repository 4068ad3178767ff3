import { type ReactElement, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { acceptPress } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  role?: Role;
  /** Lets both halves of a double tap press it, as for a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label, shows a press, and takes a double tap as one. */
export function Touchable({
  label,
  role = 'button',
  isRepeatable = false,
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const id = useId();

  function handlePress(event: GestureResponderEvent): void {
    if (acceptPress(event, isRepeatable ? id : undefined)) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
