import type { Services } from '@/services/services.types';

import type { ActivityNotice, TipsMissingNotice } from '../domain/activityLog.types';
import { findShiftWithoutTips, removeNotice } from '../domain/activityNotices';

export function dismissNotice({ database }: Services, notice: ActivityNotice): Promise<void> {
  return database.commit(({ activityLog }) => ({ activityLog: removeNotice(activityLog, notice) }));
}

/** Records that the notice's shift had no more tips than it has. */
export function confirmTips(
  { database, clock }: Services,
  notice: TipsMissingNotice,
): Promise<void> {
  return database.commit(({ activityLog, shiftsByMonth }) => {
    const shift = findShiftWithoutTips(notice, shiftsByMonth);
    return {
      activityLog: removeNotice(activityLog, notice),
      savedShifts: shift && [
        { ...shift, tipsEnteredAtMs: shift.tipsEnteredAtMs ?? clock.getNowMs() },
      ],
    };
  });
}
