import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildPaidLeave } from '@test/builders/payItems';
import { buildDailyShifts, buildDatedShift, buildShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { parseInstant } from '@test/builders/times';
import { printClaim } from '@test/operations/reportDocuments';

describe('the first page', () => {
  const shifts = ['2027-03-01', '2027-03-08', '2027-03-15'].map((date) => buildDatedShift(date));
  const stubs = [
    buildWeeklyStub('2027-02-28', 25_000, { tipsReceivedCents: 10_000 }),
    buildWeeklyStub('2027-03-07', 16_500),
  ];

  it('has the worker, employer, dates and total', async () => {
    const { firstPage } = await printClaim({ shifts, stubs, settings: { workerName: 'Ana Ruiz' } });

    expect(firstPage).toMatch(
      /Ana Ruiz .* Harbor Grill LLC Dates Feb 28 – Apr 3, 2027 .* Total claimed \$10\.00/,
    );
  });

  it('counts neither an overpaid period nor one without a stub', async () => {
    const { firstPage, rows } = await printClaim({ shifts, stubs });

    expect(firstPage).toContain('with a pay stub are counted: 2 of 3');
    expect(rows).toContainEqual(['Total', '', '$320.00', '$315.00', '−$5.00', '$10.00']);
  });

  it('states no total when no period has a stub', async () => {
    const { firstPage } = await printClaim({ shifts });

    expect(firstPage).toContain('this record does not say how much is unpaid');
    expect(firstPage).not.toContain('Total claimed');
  });

  it('names the likely cause of a short stub', async () => {
    const { firstPage } = await printClaim({
      shifts: buildDailyShifts('2027-03-14', [8, 8, 8, 8, 8, 8]),
      stubs: [buildWeeklyStub('2027-03-14', 96_000)],
    });

    expect(firstPage).toContain('The difference matches 8 h of overtime paid as regular hours.');
  });

  it('names both the overtime and the top-up when every hour got the cash wage', async () => {
    const { firstPage } = await printClaim({
      jobs: [buildJob({ rateCents: 213, payPeriod: 'biweekly' })],
      shifts: [
        ...buildDailyShifts('2027-03-01', [10, 10, 10, 10, 10], { cashTipsCents: 15_000 }),
        buildDatedShift('2027-03-08'),
      ],
      stubs: [
        buildWeeklyStub('2027-02-28', 12_354, { periodEnd: '2027-03-13', workedMinutes: 3480 }),
      ],
    });

    expect(firstPage).toContain('every hour, overtime too, paid on the $2.13 cash wage');
    expect(firstPage).toContain('10 h of overtime (Feb 28 – Mar 6: 50 h worked)');
    expect(firstPage).toContain('$40.96 that is needed to reach the minimum wage');
    expect(firstPage).toContain('The stub confirms the 58 h worked.');
  });

  it('totals the shortages beyond the three largest', async () => {
    const sundays = ['2027-02-28', '2027-03-07', '2027-03-14', '2027-03-21', '2027-03-28'];
    const { firstPage } = await printClaim({
      shifts: sundays.map((date) => buildDatedShift(date)),
      stubs: sundays.map((date, index) => buildWeeklyStub(date, 15_000 - index * 100)),
    });

    expect(firstPage).toMatch(/\$39\.00 2 more shortages add \$21\.00/);
  });

  it('does not call a shortage wages when the stub’s tips were left blank', async () => {
    const { firstPage, text } = await printClaim({
      jobs: [buildJob({ tipPaymentMethod: 'paycheck' })],
      shifts: [buildShift({ cardTipsCents: 10_000 })],
      stubs: [buildWeeklyStub('2027-03-14', 20_000)],
    });

    expect(firstPage).toContain('Unpaid wages or tips $60.00');
    expect(text).toContain('$160.00 of wages + $100.00 of tips');
  });
});

describe('the calculation', () => {
  const lowTipOptions = {
    jobs: [buildJob({ rateCents: 213 })],
    shifts: [buildShift({ cashTipsCents: 1000 })],
    stubs: [buildWeeklyStub('2027-03-14', 1704)],
  };

  it('derives a minimum-wage top-up from the hours and tips', async () => {
    const { text } = await printClaim(lowTipOptions);

    expect(text).toMatch(
      /needs another \$40\.96 \(8 h × \$5\.12\).* \$10\.00, which leaves \$30\.96/,
    );
  });

  it('explains the tip credit and never says "you"', async () => {
    const { text } = await printClaim(lowTipOptions);

    expect(text).toMatch(/The tip credit is .* the worker’s cash wage\./);
    expect(text).not.toMatch(/\byour?\b/i);
  });

  it('derives the average rate of a week with a bonus', async () => {
    const { text } = await printClaim({
      shifts: buildDailyShifts('2027-03-14', [10, 10, 10, 10, 10]),
      payItems: [buildBonus('2027-03-16', 10_000)],
    });

    expect(text).toMatch(/\$1,100\.00 of pay before overtime.* ÷ 50 h = \$22\.00/);
  });

  it('lists a pay item in a period without shifts', async () => {
    const { rows } = await printClaim({ payItems: [buildBonus('2027-03-16', 10_000)] });

    expect(rows).toContainEqual(['Bonus', 'Mar 16, 2027', '$100.00']);
  });

  it('states an open question as a caveat', async () => {
    const { firstPage, text } = await printClaim({
      jobs: [buildJob({ ruleSetId: 'us-ca' })],
      shifts: [buildShift()],
      stubs: [buildWeeklyStub('2027-03-14', 15_000)],
    });

    expect(firstPage).toContain('what this total leaves out or assumes');
    expect(text).toMatch(/Signature .* Open points .*meal break/);
  });
});

describe('the rules and rates', () => {
  it('lists the rates before and after a raise', async () => {
    const rates = [{ baseRateCents: 213 }, { effectiveFrom: '2027-03-10', baseRateCents: 300 }];
    const shifts = ['2027-03-01', '2027-03-08', '2027-03-15'].map((date) => buildDatedShift(date));
    const { rows } = await printClaim({ jobs: [buildJob({ rates })], shifts });

    expect(rows).toContainEqual(['Feb 28 – Mar 9, 2027', '$2.13/h', '$7.25/h', '$2.13/h']);
    expect(rows).toContainEqual(['Mar 10 – Apr 3, 2027', '$3.00/h', '$7.25/h', '$2.13/h']);
  });

  it('lists both values of a meal deduction that changed inside the range', async () => {
    const termChanges = [{ effectiveFrom: '2027-03-10', mealDeductionCents: 200 }];
    const jobs = [buildJob({ mealDeductionCents: 100, termChanges })];

    const { text } = await printClaim({ jobs, shifts: [buildShift()] });

    expect(text).toMatch(/Until Mar 9, 2027: \$1\.00 a shift\sThen: \$2\.00 a shift/);
  });
});

describe('the shifts', () => {
  it('lists tips that were typed with their shift as a first entry', async () => {
    const tipsEnteredAtMs = parseInstant('2027-03-18 10:00');
    const { rows } = await printClaim({
      shifts: [buildShift({ cashTipsCents: 4000, tipsEnteredAtMs })],
    });

    expect(rows.at(-1)).toEqual(['Mar 15', 'Mar 18, 10:00 AM', 'Cash tips $40.00']);
  });

  it('shows raw and rounded times', async () => {
    const { text } = await printClaim({
      jobs: [buildJob({ roundingMinutes: 15 })],
      shifts: [buildShift({ start: '2027-03-15 08:53', end: '2027-03-15 17:07' })],
    });

    expect(text).toContain('8:53 AM – 5:07 PM 9:00 AM – 5:00 PM');
  });

  it.each([
    ['Clocked live', { kind: 'lockScreen' }],
    ['Imported from a file', { kind: 'import' }],
    ['Not known (entry created Mar 15, 9:00 AM)', { kind: 'unknown' }],
    [
      'Entered in advance (Mar 15, 8:00 AM)',
      { kind: 'manual', enteredAtMs: parseInstant('2027-03-15 08:00') },
    ],
    [
      'Entered afterward (Jan 2, 2028, 8:00 AM)',
      { kind: 'manual', enteredAtMs: parseInstant('2028-01-02 08:00') },
    ],
  ])('labels a source "%s"', async (expectedLabel, source) => {
    const { rows } = await printClaim({
      shifts: [buildShift({ startSource: source, endSource: source })],
    });

    expect(rows.find(([date]) => date === 'Mon Mar 15')[2]).toBe(expectedLabel);
  });

  it.each([
    ['Note: <b>Late</b>', { notes: '<b>Late</b>' }],
    ['Meal break not given', { missedMealBreak: true }],
    [
      'Main role from 9:00 AM, Bar from 1:00 PM',
      { roleChanges: [{ startMs: parseInstant('2027-03-15 13:00'), roleId: 'name:Bar' }] },
    ],
    [
      'Unpaid break 1:00 – 1:30 PM',
      { breaks: [{ start: '2027-03-15 13:00', end: '2027-03-15 13:30', paid: false }] },
    ],
  ])('shows "%s" under the shift', async (expectedDetail, values) => {
    const { rows } = await printClaim({ shifts: [buildShift(values)] });

    expect(rows).toContainEqual([expectedDetail]);
  });
});

describe('paid leave on a Québec holiday', () => {
  function printHolidayClaim(amountCents) {
    return printClaim({
      jobs: [buildJob({ ruleSetId: 'ca-qc' })],
      shifts: [buildDatedShift('2027-02-23', { cashTipsCents: 4000 })],
      payItems: [buildPaidLeave('2027-03-26', amountCents)],
    });
  }

  it('shows the arithmetic of the proposed amount', async () => {
    const { text } = await printHolidayClaim(1000);

    expect(text).toContain('Holiday pay: $200.00 earned (Feb 21 – Mar 20, 2027) ÷ 20');
  });

  it('shows none for another amount', async () => {
    const { text } = await printHolidayClaim(1500);

    expect(text).not.toContain('Holiday pay:');
  });
});
