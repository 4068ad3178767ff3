import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import { getTerms } from '@/features/jobs/domain/terms';
import { updateSettings } from '@/features/settings/application/updateSettings';
import type { ReminderSettings } from '@/features/settings/domain/settings.types';
import type { ShiftEditorParams } from '@/features/shifts/application/shiftEditor.types';
import { belongsToJobs, listShiftsInRange } from '@/features/shifts/domain/shiftQueries';
import type { Services } from '@/services/services.types';
import type { CalendarDate } from '@/utils/calendarDate';

import { hasLoggedTips } from '../domain/upcomingReminders';
import { getReminderSettings } from './reminderQueries';

/** The settings are stored after a refused permission too, and apply once it is granted. */
export async function changeReminderSettings(
  { database, notifier, systemUi }: Services,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  const reminders = { ...(await database.runQuery(getReminderSettings)), ...changes };
  if (reminders.tipsEnabled || reminders.paydayEnabled) {
    await systemUi.track(() => notifier.requestPermission());
  }
  await updateSettings(database, { reminders, reminderOfferAnswered: true });
}

/** Finds the editor for the tips of `date`. Resolves to undefined while a shift is running. */
export async function findTipsEditor(
  services: Services,
  date: CalendarDate,
): Promise<ShiftEditorParams | undefined> {
  // The day's shift may have been ended on the lock screen.
  await reconcileShiftActions(services);
  return services.database.runQuery(({ jobs, runningShift, shiftsByMonth }) => {
    if (runningShift) return undefined;
    const tippedJobs = jobs.filter((job) => getTerms(job, date).tipped);
    const shifts = listShiftsInRange(shiftsByMonth, { start: date, end: date }).filter((shift) =>
      belongsToJobs(shift, tippedJobs),
    );
    const shiftId = (shifts.find((shift) => !hasLoggedTips(shift)) ?? shifts.at(-1))?.id;
    return shiftId ? { mode: 'edit', shiftId, focusTips: true } : { mode: 'add', date };
  });
}
