import { buildJob } from '@test/builders/jobs';

import { getTerms } from '@/features/jobs/domain/terms';

import { applyTipTermAnswer } from './tipTermAnswers';

const ANSWER = {
  period: { start: '2027-03-14', end: '2027-03-20' },
  name: 'tipPaymentMethod',
  value: 'paycheck',
};

function listMethods(job) {
  return ['2026-01-01', '2027-03-20', '2027-06-01'].map(
    (date) => getTerms(job, date).tipPaymentMethod,
  );
}

it('applies a first answer since the job began', () => {
  expect(listMethods(applyTipTermAnswer(buildJob(), ANSWER, false))).toEqual([
    'paycheck',
    'paycheck',
    'paycheck',
  ]);
});

it('leaves the dates of an earlier stub unanswered', () => {
  expect(listMethods(applyTipTermAnswer(buildJob(), ANSWER, true))).toEqual([
    undefined,
    'paycheck',
    'paycheck',
  ]);
});

it('fills every date before a later answer', () => {
  const job = buildJob({
    termChanges: [{ effectiveFrom: '2027-05-02', tipPaymentMethod: 'afterShift' }],
  });

  expect(listMethods(applyTipTermAnswer(job, ANSWER, true))).toEqual([
    'paycheck',
    'paycheck',
    'afterShift',
  ]);
});

it('replaces a removal of the term inside the period', () => {
  const termChanges = [{ effectiveFrom: '2027-03-16', removedTerms: ['tipPaymentMethod'] }];
  const job = buildJob({ tipPaymentMethod: 'afterShift', termChanges });

  expect(listMethods(applyTipTermAnswer(job, ANSWER, false))).toEqual([
    'afterShift',
    'paycheck',
    'paycheck',
  ]);
});
