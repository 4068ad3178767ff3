import { buildJob, buildPaySchedule } from '@test/builders/jobs';

import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { findTypedMinimum, getRate } from '@/features/jobs/domain/rates';
import { getTerms } from '@/features/jobs/domain/terms';

import { applyRows, correctValues, dateValues, listChanges, removeRow } from './historyEdits';
import { listChangedValues } from './jobDraft';
import { getSubject } from './jobHistory';

const TODAY = '2027-03-19';

/** `minWagesCents` has one amount for each role. */
function buildDraft(job, { minWagesCents, rateCents, ...terms }) {
  return {
    terms: { ...getTerms(job, TODAY), ...terms },
    roles: job.roles.map(({ id }, index) => ({
      id,
      rate: rateCents ? { baseRateCents: rateCents } : getRate(job, id, TODAY),
      minimum: minWagesCents
        ? { kind: 'local', minWageCents: minWagesCents[index] }
        : findTypedMinimum(job, id, TODAY),
    })),
  };
}

/** Saves `edits` from `firstDay`, or with none as a correction. */
function editJob(job, edits, firstDay) {
  const values = listChangedValues(job, buildDraft(job, edits), TODAY);
  return applyRows(
    job,
    firstDay ? dateValues(job, values, firstDay) : correctValues(job, values, TODAY),
  );
}

function removeChange(job, subject) {
  return removeRow(
    job,
    listChanges(job).find((row) => getSubject(row) === subject),
  );
}

describe('a meal deduction that rose from 1.00 to 2.00 on March 1', () => {
  const job = editJob(
    buildJob({ mealDeductionCents: 100 }),
    { mealDeductionCents: 200 },
    '2027-03-01',
  );

  it.each([
    ['from April 1', '2027-04-01', [100, 100, 200, 300]],
    ['from March 1', '2027-03-01', [100, 100, 300, 300]],
    ['from February 1, until the stored change', '2027-02-01', [100, 300, 200, 200]],
    ['as a correction, from March 1', undefined, [100, 100, 300, 300]],
  ])('becomes 3.00 %s', (_description, firstDay, expected) => {
    const editedJob = editJob(job, { mealDeductionCents: 300 }, firstDay);

    const amounts = ['01', '02', '03', '04'].map(
      (month) => getTerms(editedJob, `2027-${month}-01`).mealDeductionCents,
    );

    expect(amounts).toEqual(expected);
  });

  it('applies the correction of another setting before March 1 too', () => {
    expect(getTerms(editJob(job, { roundingMinutes: 6 }), '2027-01-01')).toMatchObject({
      roundingMinutes: 6,
      mealDeductionCents: 100,
    });
  });

  it.each([
    ['as a correction', undefined],
    ['from the same date', '2027-03-01'],
  ])('has no change after it is set back to 1.00 %s', (_description, firstDay) => {
    expect(listChanges(editJob(job, { mealDeductionCents: 100 }, firstDay))).toEqual([]);
  });
});

it('keeps the other changes of a date when one is removed', () => {
  const edits = { rateCents: 2200, roundingMinutes: 6, mealDeductionCents: 300 };
  const job = removeChange(editJob(buildJob(), edits, '2027-03-01'), 'rounding');

  expect(getTerms(job, TODAY)).toMatchObject({ roundingMinutes: 0, mealDeductionCents: 300 });
  expect(getRate(job, 'main', TODAY).baseRateCents).toBe(2200);
});

it('keeps casual loading when a change of region is removed', () => {
  const job = buildJob({ ruleSetId: 'au-hospitality', options: ['casual'] });
  const movedJob = editJob(job, { ruleSetId: 'nz', options: [] }, '2027-03-14');

  expect(getTerms(removeChange(movedJob, 'region'), TODAY).options).toEqual(['casual']);
});

it('finds no change in an anchor that is one period later', () => {
  const job = buildJob({ payPeriod: 'biweekly', periodAnchor: '2027-03-01' });
  const draft = buildDraft(job, { paySchedule: buildPaySchedule('biweekly', '2027-03-15') });

  expect(listChangedValues(job, draft, TODAY)).toEqual([]);
});

describe('two roles with a typed minimum of 12.00 from February 1', () => {
  const job = buildJob({
    rates: [{ baseRateCents: 2000 }, { role: 'Bar', baseRateCents: 2200 }],
    minimums: [{ effectiveFrom: '2027-02-01', minWageCents: 1200 }],
  });

  function listMinWagesCents(editedJob, date) {
    return editedJob.roles.map(({ id }) => getMinimum(editedJob, date, id).minWageCents);
  }

  it("corrects one role's minimum from February 1", () => {
    const editedJob = editJob(job, { minWagesCents: [1200, 1300] });

    expect(listMinWagesCents(editedJob, '2027-01-31')).toEqual([725, 725]);
    expect(listMinWagesCents(editedJob, '2027-02-01')).toEqual([1200, 1300]);
  });

  it('keeps one row when both are corrected to the same amount', () => {
    expect(editJob(job, { minWagesCents: [1300, 1300] }).minimums).toEqual([
      { ...job.minimums[0], minWageCents: 1300 },
    ]);
  });

  it('returns one role to the bundled minimum when its field is cleared', () => {
    const editedJob = editJob(job, { minWagesCents: [1200, undefined] }, '2027-03-01');

    expect(listMinWagesCents(editedJob, TODAY)).toEqual([1200, 725]);
  });
});
