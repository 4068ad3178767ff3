import { isSupportedTimeZone } from '@/utils/timeZone';

import type { PendingAction } from './shiftAction.types';

/** Replaces a `timeZone` that Intl rejects, which would otherwise block every later action. */
export function resolveTimeZone(pending: PendingAction, currentTimeZone: string): PendingAction {
  const { action } = pending;
  if (!action || isSupportedTimeZone(action.timeZone)) return pending;
  return { ...pending, action: { ...action, timeZone: currentTimeZone } };
}
