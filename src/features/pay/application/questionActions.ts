import type { Job } from '@/features/jobs/domain/job.types';
import { applyShiftEdit } from '@/features/shifts/domain/editHistory';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { findShift } from '@/features/shifts/domain/shiftQueries';
import type { Services } from '@/services/services.types';

import { applyBreakClaim } from '../domain/questions/breakQuestions';
import type {
  BreakQuestionKind,
  HolidayPayQuestion,
  ShiftQuestionKind,
} from '../domain/questions/question.types';

type JobUpdate = (job: Job) => Job;

function mapJob(jobs: readonly Job[], jobId: string, updateJob: JobUpdate): Job[] {
  return jobs.map((job) => (job.id === jobId ? updateJob(job) : job));
}

export function saveJobAnswer(
  { database }: Services,
  jobId: string,
  applyAnswer: JobUpdate,
): Promise<void> {
  return database.commit(({ jobs }) => ({ jobs: mapJob(jobs, jobId, applyAnswer) }));
}

function saveShiftAnswer(
  { database }: Services,
  shiftIds: readonly string[],
  applyAnswer: (shift: Shift) => Shift,
): Promise<void> {
  return database.commit(({ shiftsByMonth }) => ({
    savedShifts: shiftIds.flatMap((id) => findShift(shiftsByMonth, id) ?? []).map(applyAnswer),
  }));
}

export function claimBreaks(
  services: Services,
  job: Job,
  kind: BreakQuestionKind,
  shiftIds: readonly string[],
): Promise<void> {
  return saveShiftAnswer(services, shiftIds, (shift) =>
    applyShiftEdit(shift, applyBreakClaim(job, shift, kind), services.clock.getNowMs()),
  );
}

/** Records that the shifts are right as they are. */
export function confirmShifts(
  services: Services,
  kind: ShiftQuestionKind,
  shiftIds: readonly string[],
): Promise<void> {
  return saveShiftAnswer(services, shiftIds, (shift) => ({
    ...shift,
    answeredQuestions: [...(shift.answeredQuestions ?? []), kind],
  }));
}

function markHolidayPayAnswered(job: Job, { date }: HolidayPayQuestion): Job {
  return { ...job, answeredHolidayPayDates: [...(job.answeredHolidayPayDates ?? []), date] };
}

export function declineHolidayPay(
  services: Services,
  jobId: string,
  question: HolidayPayQuestion,
): Promise<void> {
  return saveJobAnswer(services, jobId, (job) => markHolidayPayAnswered(job, question));
}

/** Adds the proposed amount as paid leave on the holiday. */
export function acceptHolidayPay(
  { database, clock, createId }: Services,
  jobId: string,
  question: HolidayPayQuestion,
): Promise<void> {
  const { date, amountCents } = question;
  const nowMs = clock.getNowMs();
  const paidLeave = {
    id: createId(),
    jobId,
    date,
    amountCents,
    createdAtMs: nowMs,
    updatedAtMs: nowMs,
  };
  return database.commit(({ jobs, payItems }) => ({
    jobs: mapJob(jobs, jobId, (job) => markHolidayPayAnswered(job, question)),
    payItems: [...payItems, { kind: 'paidLeave', ...paidLeave }],
  }));
}
