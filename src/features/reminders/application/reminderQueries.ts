import type { Records } from '@/database/database.types';
import { getTerms } from '@/features/jobs/domain/terms';
import type { ReminderSettings } from '@/features/settings/domain/settings.types';
import { listLatestShifts } from '@/features/shifts/domain/shiftQueries';

import { proposeReminderSettings } from '../domain/reminderDefaults';

const OFFER_SHIFT_COUNT = 3;
const PROPOSAL_SHIFT_COUNT = 12;

/** Returns the stored settings, or else proposed ones. */
export function getReminderSettings({ settings, shiftsByMonth }: Records): ReminderSettings {
  return (
    settings.reminders ??
    proposeReminderSettings(listLatestShifts(shiftsByMonth, PROPOSAL_SHIFT_COUNT, () => true))
  );
}

/** Reminders are offered to a user who earns tips, from the third shift until they answer. */
export function isReminderOfferDue({ jobs, settings, shiftsByMonth }: Records): boolean {
  if (settings.reminderOfferAnswered) return false;
  const shifts = listLatestShifts(shiftsByMonth, OFFER_SHIFT_COUNT, () => true);
  const earnsTips = shifts.some(({ date }) => jobs.some((job) => getTerms(job, date).tipped));
  return earnsTips && shifts.length === OFFER_SHIFT_COUNT;
}
