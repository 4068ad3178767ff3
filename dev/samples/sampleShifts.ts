import type { Job } from '@/features/jobs/domain/job.types';
import { createBreak, createClockTime } from '@/features/shifts/domain/clockTime';
import { createShift } from '@/features/shifts/domain/createShift';
import type { ClockTime, Shift } from '@/features/shifts/domain/shift.types';
import { calculateTipOut } from '@/features/shifts/domain/tipOut';
import { addDays, type CalendarDate, getWeekday } from '@/utils/calendarDate';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/localTime';
import { roundCents } from '@/utils/money';
import { getZonedInstant } from '@/utils/timeZone';

import { createRandom, type RandomGenerator } from './random';

const SECTIONS = ['Patio', 'Main room', 'Main room', 'Bar tops'] as const;
const NOTES = ['Party of 12', 'Rain, slow night', 'Covered for Dana', 'Game day'] as const;
/** Average sales per hour in cents, from Sunday. */
const HOURLY_SALES_CENTS = [12_500, 9_000, 9_500, 11_000, 14_000, 17_500, 19_500];

export interface SampleSchedule {
  job: Job;
  weekdays: readonly number[];
  startHour: number;
  hourCount: number;
  yearCount: number;
  seed: number;
  isHoursOnly?: boolean;
}

function pickItem<Item>(random: RandomGenerator, items: readonly [Item, ...Item[]]): Item {
  return items[random.nextInteger(0, items.length - 1)] ?? items[0];
}

function createSampleTime(
  schedule: SampleSchedule,
  date: CalendarDate,
  timeZone: string,
  random: RandomGenerator,
): ClockTime {
  const minuteOfDay = schedule.startHour * 60 + random.nextInteger(-8, 8);
  const startMs = getZonedInstant({ date, minuteOfDay }, timeZone);
  const endMs =
    startMs + schedule.hourCount * MS_PER_HOUR + random.nextInteger(-50, 80) * MS_PER_MINUTE;
  const breakStartMs = startMs + 3 * MS_PER_HOUR;
  const breakMinutes = pickItem(random, [0, 0, 15, 30]);
  const breaks =
    breakMinutes > 0
      ? [createBreak(breakStartMs, breakStartMs + breakMinutes * MS_PER_MINUTE)]
      : [];
  return createClockTime({ startMs, endMs, timeZone, breaks });
}

function createSampleShift(
  schedule: SampleSchedule,
  date: CalendarDate,
  timeZone: string,
  random: RandomGenerator,
): Shift {
  const { job, hourCount } = schedule;
  const time = createSampleTime(schedule, date, timeZone, random);
  const averageSalesCents = (HOURLY_SALES_CENTS[getWeekday(date)] ?? 0) * hourCount;
  const salesCents = roundCents((averageSalesCents * random.nextInteger(7_000, 13_000)) / 10_000);
  const role = pickItem(random, job.roles);
  const amounts = {
    salesCents,
    cashTipsCents: random.nextInteger(8, 55) * 100,
    cardTipsCents: roundCents((salesCents * random.nextInteger(130, 180)) / 1000),
  };
  const tipOut = calculateTipOut(job.tipOutRules, { ...amounts, categorySales: [], unitCents: 1 });

  return createShift({
    ...amounts,
    id: `${job.id}-${date}`,
    jobId: job.id,
    roleId: role.id,
    date,
    time: schedule.isHoursOnly ? { kind: 'duration', workedMinutes: hourCount * 60 } : time,
    tipOutItems: tipOut.items,
    tipOutCents: tipOut.totalCents,
    section: pickItem(random, SECTIONS),
    notes: random.nextInteger(1, 8) === 1 ? pickItem(random, NOTES) : '',
    roleChanges:
      job.roles.length > 1 && role !== job.roles[0]
        ? [{ startMs: time.startMs + 4 * MS_PER_HOUR, roleId: job.roles[0].id }]
        : [],
    ...(!schedule.isHoursOnly && { startSource: { kind: 'punch' }, endSource: { kind: 'punch' } }),
    tipsEnteredAtMs: time.endMs,
    createdAtMs: time.startMs,
    updatedAtMs: time.endMs,
  });
}

/** Creates `schedule.yearCount` years of shifts up to yesterday, with an occasional day off. */
export function createSampleShifts(
  schedule: SampleSchedule,
  today: CalendarDate,
  timeZone: string,
): Shift[] {
  const random = createRandom(schedule.seed);
  return Array.from({ length: 365 * schedule.yearCount }, (_, index) => addDays(today, -1 - index))
    .filter((date) => schedule.weekdays.includes(getWeekday(date)) && random.nextInteger(1, 16) > 1)
    .map((date) => createSampleShift(schedule, date, timeZone, random));
}
