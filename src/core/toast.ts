import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { joinParts } from '@/utils/text';

export type ToastKind = 'success' | 'error' | 'info';

const DURATIONS_MS: Record<ToastKind, number> = { success: 2500, info: 4000, error: 6000 };
const DETAIL_DURATION_MS = 1500;

/** A toast appears beneath an open sheet, so a sheet shows its errors in a `Notice` instead. */
export function showToast(kind: ToastKind, message: string, detail?: string): void {
  const visibilityTime = DURATIONS_MS[kind] + (detail ? DETAIL_DURATION_MS : 0);
  Toast.show({ type: kind, text1: message, text2: detail, visibilityTime });
  AccessibilityInfo.announceForAccessibility(joinParts([message, detail], '. '));
}
