import { hasEdits } from '@/features/shifts/domain/editHistory';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { STALE_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { getMonthShifts, type ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { getMonth } from '@/utils/calendarDate';
import { countMinutesBetween } from '@/utils/localTime';

import type {
  ActivityLog,
  ActivityNotice,
  LongShiftNotice,
  TipsMissingNotice,
} from './activityLog.types';

export function getNoticeKey(notice: ActivityNotice): string {
  switch (notice.kind) {
    case 'endUnconfirmed':
      return `${notice.kind}:${notice.shift.id}`;
    case 'actionUnreadable':
      return `${notice.kind}:${notice.queuedAtMs}`;
    default:
      return `${notice.kind}:${notice.shiftId}`;
  }
}

export function removeNotice(activityLog: ActivityLog, notice: ActivityNotice): ActivityLog {
  const key = getNoticeKey(notice);
  const notices = activityLog.notices.filter((candidate) => getNoticeKey(candidate) !== key);
  return { ...activityLog, notices };
}

/** Returns the notice's shift, unless the user has since edited or deleted it. */
export function findShiftWithoutTips(
  notice: TipsMissingNotice,
  shiftsByMonth: ShiftsByMonth,
): Shift | undefined {
  return getMonthShifts(shiftsByMonth, getMonth(notice.date)).find(
    (shift) => shift.id === notice.shiftId && !hasEdits(shift),
  );
}

/** Returns the notice's shift, unless the user has since corrected its times or deleted it. */
export function findLongShift(
  notice: LongShiftNotice,
  shiftsByMonth: ShiftsByMonth,
): Shift | undefined {
  return getMonthShifts(shiftsByMonth, getMonth(notice.date)).find(
    (shift) => shift.id === notice.shiftId && mayHaveLateEnd(shift),
  );
}

export function mayHaveLateEnd({ time, endSource }: Shift): boolean {
  return (
    time.kind === 'clock' &&
    endSource.kind !== 'manual' &&
    countMinutesBetween(time.startMs, time.endMs) >= STALE_SHIFT_MINUTES
  );
}

export function listUnresolvedNotices(
  notices: readonly ActivityNotice[],
  shiftsByMonth: ShiftsByMonth,
): ActivityNotice[] {
  return notices.filter((notice) => {
    if (notice.kind === 'tipsMissing') return findShiftWithoutTips(notice, shiftsByMonth);
    return notice.kind !== 'longShift' || findLongShift(notice, shiftsByMonth);
  });
}
