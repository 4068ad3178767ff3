import { getUtcOffsetMinutes } from '@/utils/timeZone';

import type { PendingAction } from './shiftAction.types';

/** Hermes on iOS rejects some valid zone names once the phone has left that zone. */
export function resolveTimeZone(pending: PendingAction, currentTimeZone: string): PendingAction {
  const { action } = pending;
  if (!action) return pending;
  try {
    getUtcOffsetMinutes(action.occurredAtMs, action.timeZone);
    return pending;
  } catch {
    return { ...pending, action: { ...action, timeZone: currentTimeZone } };
  }
}
