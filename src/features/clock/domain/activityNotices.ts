import { hasEdits } from '@/features/shifts/domain/editHistory';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { getMonthShifts, type ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { getMonth } from '@/utils/calendarDate';

import type { ActivityLog, ActivityNotice, TipsMissingNotice } from './activityLog.types';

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

export function listUnresolvedNotices(
  notices: readonly ActivityNotice[],
  shiftsByMonth: ShiftsByMonth,
): ActivityNotice[] {
  return notices.filter(
    (notice) => notice.kind !== 'tipsMissing' || findShiftWithoutTips(notice, shiftsByMonth),
  );
}
