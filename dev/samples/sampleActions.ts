import { getLocalNow } from '@/core/clock';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { BaseServices } from '@/services/services.types';
import { addDays } from '@/utils/calendarDate';

import type { DevAction } from '../dev.types';
import { BARTENDER_JOB, QUEBEC_JOB, SERVER_JOB, UNREVIEWED_JOB } from './sampleJobs';
import { createSampleShifts, type SampleSchedule } from './sampleShifts';
import { createSampleStubs } from './sampleStubs';

const DINNER_SCHEDULE: SampleSchedule = {
  job: SERVER_JOB,
  weekdays: [2, 3, 4, 5, 6],
  startHour: 15,
  hourCount: 8,
  yearCount: 1,
  seed: 17,
};
const BRUNCH_SCHEDULE: SampleSchedule = {
  job: BARTENDER_JOB,
  weekdays: [0],
  startHour: 10,
  hourCount: 9,
  yearCount: 1,
  seed: 10,
};

function loadSampleData(
  { database, clock }: BaseServices,
  schedule: SampleSchedule,
  shiftLimit = Infinity,
): Promise<void> {
  const { job } = schedule;
  const shifts = createSampleShifts(schedule, getLocalNow(clock).date, clock.getTimeZone());
  return database.commit(({ jobs, settings }) => ({
    jobs: [...jobs.filter(({ id }) => id !== job.id), job],
    settings: { ...settings, activeJobId: job.id, freeTierJobId: job.id },
    savedShifts: shifts.slice(0, shiftLimit),
  }));
}

async function loadSampleStubs(services: BaseServices): Promise<void> {
  const today = getLocalNow(services.clock).date;
  await loadSampleData(services, DINNER_SCHEDULE);
  await services.database.commit(({ stubs, shiftsByMonth }) => ({
    stubs: [
      ...stubs.filter(({ jobId }) => jobId !== SERVER_JOB.id),
      ...createSampleStubs(SERVER_JOB, listAllShifts(shiftsByMonth), today),
    ],
  }));
}

async function loadSecondJob(services: BaseServices): Promise<void> {
  const { clock, database } = services;
  const today = getLocalNow(clock).date;
  const fields = {
    jobId: BARTENDER_JOB.id,
    createdAtMs: clock.getNowMs(),
    updatedAtMs: clock.getNowMs(),
  };
  await loadSampleData(services, BRUNCH_SCHEDULE);
  await database.commit(({ payItems }) => ({
    payItems: [
      ...payItems.filter(({ jobId }) => jobId !== BARTENDER_JOB.id),
      {
        ...fields,
        id: 'sample-leave',
        kind: 'paidLeave',
        date: addDays(today, -11),
        minutes: 480,
        amountCents: 16_800,
      },
      {
        ...fields,
        id: 'sample-bonus',
        kind: 'bonus',
        date: addDays(today, -25),
        isDiscretionary: true,
        amountCents: 10_000,
      },
    ],
  }));
}

export function createSampleActions(services: BaseServices): DevAction[] {
  return [
    { label: 'Load a year of shifts', run: () => loadSampleData(services, DINNER_SCHEDULE) },
    {
      label: 'Load ten years of shifts',
      run: () => loadSampleData(services, { ...DINNER_SCHEDULE, yearCount: 10 }),
    },
    { label: 'Load a second job', run: () => loadSecondJob(services) },
    {
      label: 'Load a job with open questions',
      run: () => loadSampleData(services, { ...DINNER_SCHEDULE, job: UNREVIEWED_JOB }),
    },
    {
      label: 'Load a Québec job with hours only',
      run: () =>
        loadSampleData(services, { ...DINNER_SCHEDULE, job: QUEBEC_JOB, isHoursOnly: true }),
    },
    { label: 'Load shifts and pay stubs', run: () => loadSampleStubs(services) },
    { label: 'Load one shift', run: () => loadSampleData(services, DINNER_SCHEDULE, 1) },
    { label: 'Load a job with no shifts', run: () => loadSampleData(services, DINNER_SCHEDULE, 0) },
  ];
}
