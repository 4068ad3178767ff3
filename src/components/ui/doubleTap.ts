import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;
/** In points. A second tap lands within this distance of the first. */
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  pageX: number;
  pageY: number;
  timestampMs: number;
  repeatableId: string | undefined;
}

/** Shared by all controls, because the first tap often puts another one under the finger. */
let previousTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  const intervalMs = Math.abs(second.timestampMs - first.timestampMs);
  return distance <= DOUBLE_TAP_RADIUS && intervalMs < DOUBLE_TAP_INTERVAL_MS;
}

/**
 * Records a press, and returns false for the second half of a double tap. Both halves are accepted
 * when they have the same `repeatableId`. So is a press with no position, as from a screen reader.
 */
export function acceptPress(
  event: GestureResponderEvent | undefined,
  repeatableId?: string,
): boolean {
  if (!event?.nativeEvent.pageX) return true;
  // The touch's own timestamp excludes the time for which a render delayed its event.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  const tap = { pageX, pageY, timestampMs: timestamp, repeatableId };
  const isRepeat = repeatableId !== undefined && repeatableId === previousTap?.repeatableId;
  if (previousTap && isDoubleTap(previousTap, tap) && !isRepeat) return false;
  previousTap = tap;
  return true;
}
