import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';
import { calculateAllPay } from '@test/operations/payCalculation';

import { createLocale } from '@/i18n/locale';

import { describePayLine } from './payLineText';

const locale = createLocale('en', buildDeviceLocale());

function listLineTexts(job, dailyHours, shiftFields = {}) {
  const { lines } = calculateAllPay(job, buildDailyShifts('2027-01-11', dailyHours, shiftFields));
  return lines.map((line) =>
    Object.values(describePayLine(line, { ...locale, currency: job.currency }))
      .filter(Boolean)
      .map((text) => text.replace(/\s/g, ' ')),
  );
}

it('shows tipped hours at the paid rate, above the minimum and the tip credit', () => {
  expect(
    listLineTexts(buildJob({ rateCents: 213 }), [9, 9, 9, 9, 9], { cashTipsCents: 4000 }),
  ).toEqual([
    ['Regular', '40 h × $2.13', '$7.25 − $5.12 tip credit'],
    ['Weekly overtime', '5 h × $5.755', '$7.25 × 1.5 − $5.12 tip credit'],
    ['Minimum-wage top-up', '$230.40 − $200.00'],
  ]);
});

it('separates the tip credit from what the rate lacks of the cash minimum', () => {
  expect(listLineTexts(buildJob({ rateCents: 200 }), [8])[0]).toEqual([
    'Regular',
    '8 h × $2.00',
    '$7.25 − $5.12 tip credit − $0.13 below the minimum',
  ]);
});

it('shows a paid rest day as a sixth of the rate', () => {
  expect(listLineTexts(buildRegionJob('mx', { rateCents: 5000 }), [8])).toEqual([
    ['Regular', '8 h × $50.00'],
    ['Paid rest day', '8 h × $8.3333', '$50.00 ÷ 6'],
  ]);
});

it('shows deliveries as a count and a commission as a percentage', () => {
  const job = buildJob({ deliveryRateCents: 150, commission: { percent: 7, mode: 'added' } });

  expect(listLineTexts(job, [8], { deliveryCount: 12, salesCents: 40000 }).slice(1)).toEqual([
    ['Deliveries', '12 × $1.50'],
    ['Commission', '7% × $400.00'],
  ]);
});
