import type { CalendarDate, DateRange } from '@/utils/calendarDate';

import type { EarlierSettings, Job, PaySettings } from './job.types';

/** Returns the settings that apply to a shift that starts on `date`. */
export function getPaySettings<CurrentSettings extends Pick<Job, 'earlierSettings'>>(
  job: CurrentSettings,
  date: CalendarDate,
): CurrentSettings | EarlierSettings {
  return job.earlierSettings?.find(({ endDate }) => date <= endDate) ?? job;
}

/** Lists the settings that apply on any date of `range`, oldest first. */
export function listPaySettings(job: Job, range: DateRange): (Job | EarlierSettings)[] {
  const endedSettings = (job.earlierSettings ?? []).filter(
    ({ endDate }) => endDate >= range.start && endDate < range.end,
  );
  return [...endedSettings, getPaySettings(job, range.end)];
}

export function hasRounding(job: Job, range: DateRange): boolean {
  return listPaySettings(job, range).some(({ roundingMinutes }) => roundingMinutes > 0);
}

/** Returns a copy of `job` with `overrides` in force on every date. */
export function overridePaySettings(job: Job, overrides: Partial<PaySettings>): Job {
  const earlierSettings = job.earlierSettings?.map((settings) => ({ ...settings, ...overrides }));
  return { ...job, ...overrides, earlierSettings };
}
