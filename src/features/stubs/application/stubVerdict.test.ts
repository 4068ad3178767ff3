import { createLocale } from '@/i18n/locale';
import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';

import { compareStub } from '../domain/compareStub';
import { findLikelyCause } from '../domain/findLikelyCause';
import { describePayrollError, getStubVerdict } from './stubVerdict';

const locale = createLocale('en', buildDeviceLocale());

describe('30 hours at 2.13, which pay 63.90, with 600.00 of tips', () => {
  const job = buildJob({ rateCents: 213 });
  const shifts = buildDailyShifts('2027-03-15', [10, 10, 10], { cardTipsCents: 20000 });

  function getVerdict(amounts) {
    const stub = { periodStart: '2027-03-14', periodEnd: '2027-03-20', ...amounts };
    const likelyCause = findLikelyCause(job, shifts, stub);
    return getStubVerdict(job, compareStub(job, shifts, stub), likelyCause, locale);
  }

  it('calls a difference of 0.49 rounding', () => {
    expect(getVerdict({ grossCents: 6341 })).toEqual({
      tone: 'positive',
      title: 'Your stub matches',
      message: 'The $0.49 difference is rounding.',
    });
  });

  it('says that no cause was found for a stub that is 10.00 short', () => {
    expect(getVerdict({ grossCents: 5390 })).toEqual({
      tone: 'negative',
      title: 'Your stub is $10.00 short',
      message: expect.stringMatching(/^No cause found/),
    });
  });

  it('recognizes the logged tips in a gross of 663.90', () => {
    expect(getVerdict({ grossCents: 66390 }).message).toMatch(/wages plus \$600\.00 in net tips/);
  });

  it('asks about tips when the gross is higher for no known cause', () => {
    expect(getVerdict({ grossCents: 50000 }).message).toMatch(/If that gross includes tips/);
  });

  it('warns when the wages match and 40.00 of tips are missing', () => {
    expect(getVerdict({ grossCents: 62390, includedTipsCents: 56000 })).toEqual({
      tone: 'caution',
      title: 'The wages match, but the tips don’t',
      message: 'Your stub has $40.00 less in tips than you logged.',
    });
  });
});

it.each([
  [
    { kind: 'cashWageOnly', cashWageCents: 213, minWageCents: 725 },
    /\$2\.13 .* no top-up .* \$7\.25/,
  ],
  [{ kind: 'noOvertimePremium', unpaidOvertimeMinutes: 300 }, /5\sh of overtime paid as regular/],
  [{ kind: 'twoWeeksAveraged', unpaidOvertimeMinutes: 240 }, /two weeks averaged.* 4\sh/],
  [{ kind: 'dailyOvertimeIgnored', unpaidOvertimeMinutes: 120 }, /2\sh of daily overtime/],
  [{ kind: 'differentialsUnpaid' }, /without a night, weekend or holiday differential/],
  [
    { kind: 'oldRate', oldRateCents: 1500, newRateCents: 1700, effectiveFrom: '2027-01-01' },
    /old rate of \$15\.00\. Since Jan 1, 2027 your rate is \$17\.00/,
  ],
  [{ kind: 'shiftMissing', shifts: [{ date: '2027-03-16' }] }, /one shift left out \(Mar 16\)/],
  [
    { kind: 'shiftMissing', shifts: [{ date: '2027-03-15' }, { date: '2027-03-17' }] },
    /any one of these shifts left out \(Mar 15, Mar 17\)/,
  ],
  [{ kind: 'mealBreakRemoved', breakMinutes: 30 }, /30-minute meal break/],
  [{ kind: 'noMinimumTopUp', shortfallCents: 23040 }, /without the \$230\.40/],
])('describes %j', (error, expected) => {
  expect(describePayrollError(error, 'USD', locale)).toMatch(expected);
});
