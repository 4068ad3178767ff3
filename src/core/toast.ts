import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

const DURATIONS_MS: Record<ToastKind, number> = { success: 2500, info: 4000, error: 6000 };

/** A toast appears beneath an open sheet, so a sheet shows its errors in a `Notice` instead. */
export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message, visibilityTime: DURATIONS_MS[kind] });
  AccessibilityInfo.announceForAccessibility(message);
}
