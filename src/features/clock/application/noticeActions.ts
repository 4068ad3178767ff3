import type { Services } from '@/services/services.types';

import type { ActivityNotice, EndUnconfirmedNotice } from '../domain/activityLog.types';
import { removeNotice } from '../domain/activityNotices';
import { type ClockError, findEndError } from '../domain/clockValidation';
import { completeShift } from '../domain/runningShift';

export function dismissNotice({ database }: Services, notice: ActivityNotice): Promise<void> {
  return database.commit(({ activityLog }) => ({ activityLog: removeNotice(activityLog, notice) }));
}

/** Saves the notice's shift with `endMs` as its end. Resolves to the reason for a refusal, if any. */
export async function confirmShiftEnd(
  { database, clock }: Services,
  notice: EndUnconfirmedNotice,
  endMs: number,
): Promise<ClockError | undefined> {
  const { shift } = notice;
  const nowMs = clock.getNowMs();
  const error = await database.runQuery(({ shiftsByMonth }) =>
    findEndError(shiftsByMonth, shift, endMs, nowMs),
  );
  if (error) return error;

  await database.commit(({ activityLog }) => ({
    savedShifts: [completeShift(shift, endMs, nowMs)],
    activityLog: removeNotice(activityLog, notice),
  }));
  return undefined;
}
