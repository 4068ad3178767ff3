import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import { generateUncorrectedRecords } from '@test/builders/version1Records';
import version1 from '@test/fixtures/formats/v1/expected.json';

import { migrateJob } from '@/database/version1/migrateJob';
import { jobFormSchema } from '@/features/jobForm/application/jobFormSchema';
import { toJobFormValues } from '@/features/jobForm/application/jobFormValues';
import { applyRows } from '@/features/jobForm/domain/historyEdits';
import { applyUndatedFields, listChangedValues } from '@/features/jobForm/domain/jobDraft';
import { findImplausibleRateCents, listLowRates } from '@/features/jobForm/domain/rateChecks';
import { jobSchema } from '@/features/jobs/domain/job.types';
import { mapRates } from '@/features/jobs/domain/rates';
import { getTerms, listDatedTerms } from '@/features/jobs/domain/terms';
import { applyMinimumAnswer } from '@/features/pay/domain/questions/minimumQuestion';
import { applyRegionReview } from '@/features/pay/domain/questions/regionQuestion';
import { applyMidnightWorkday } from '@/features/pay/domain/questions/timeQuestions';
import { createLocale } from '@/i18n/locale';

import { createRandom } from '../dev/samples/random';

const TODAY = '2027-03-19';
const LOCALE = createLocale('en', buildDeviceLocale());

/** The form of version 1 refused a cash wage above the rate, which the generator can produce. */
function limitCashWage({ baseRateCents, cashWageCents }) {
  return { baseRateCents, cashWageCents: cashWageCents && Math.min(cashWageCents, baseRateCents) };
}

const generatedJobs = generateUncorrectedRecords(createRandom(11), 3).map(({ job }) =>
  mapRates(jobSchema.parse(migrateJob(job)), limitCashWage),
);

const answeredJobs = [
  applyMidnightWorkday(buildJob()),
  applyMinimumAnswer(buildJob(), { date: '2027-02-01', roleId: 'main' }, { minWageCents: 900 }),
  applyRegionReview(buildJob({ options: ['compressedSchedule'] }), 'us', {
    ruleSetId: 'us-ny',
    options: ['outsideHospitality'],
  }),
  buildJob({
    tipOutSource: 'cash',
    termChanges: [
      { effectiveFrom: '2027-02-07', tipPaymentMethod: 'paycheck', cardFeePercent: 2.75 },
    ],
  }),
];

const jobs = [
  ...version1.jobs.map((job) => jobSchema.parse(job)),
  ...generatedJobs,
  ...answeredJobs,
];

describe.each(jobs.map((job, index) => [index, job]))(
  'the unedited form of job %i',
  (_index, job) => {
    const draft = jobFormSchema.parse(toJobFormValues(job, TODAY, LOCALE));

    it('asks nothing', () => {
      expect(listChangedValues(job, draft, TODAY)).toEqual([]);
      expect(findImplausibleRateCents(draft, TODAY, job)).toBeUndefined();
      expect(listLowRates(applyUndatedFields(job, draft), TODAY, job)).toEqual([]);
    });

    it('stores the same job', () => {
      const dates = [
        '2000-01-01',
        ...listDatedTerms(job).map(({ effectiveFrom }) => effectiveFrom),
      ];
      const resolveJob = (version) => ({
        ...version,
        needsRegionReview: version.needsRegionReview === true,
        needsOptionAnswer: version.needsOptionAnswer === true,
        terms: dates
          .map((date) => getTerms(version, date))
          .map((terms) => ({ ...terms, options: new Set(terms.options) })),
      });

      expect(resolveJob(applyRows(applyUndatedFields(job, draft), []))).toEqual(resolveJob(job));
    });
  },
);

it('keeps an earlier distance rate of a job that has stopped recording distance', () => {
  const job = buildJob({
    distanceRate: { rateCents: 70, unit: 'mi' },
    termChanges: [{ effectiveFrom: '2027-03-01', removedTerms: ['distanceRate'] }],
  });
  const draft = jobFormSchema.parse(toJobFormValues(job, '2027-02-28', LOCALE));

  expect(listChangedValues(job, draft, '2027-02-28')).toEqual([]);
});
