import { addDays } from '@/utils/calendarDate';

/** Builds a saved stub of `job-1` for the 7 days from `periodStart`. */
export function buildWeeklyStub(periodStart, grossCents, overrides = {}) {
  return {
    id: `stub-${periodStart}`,
    jobId: 'job-1',
    periodStart,
    periodEnd: addDays(periodStart, 6),
    grossCents,
    photos: [],
    createdAtMs: 0,
    ...overrides,
  };
}
