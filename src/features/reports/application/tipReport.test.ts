import { buildJob } from '@test/builders/jobs';
import { buildTipPayout } from '@test/builders/payItems';
import { buildDatedShift, buildShift, buildTipPool } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { createReportContext, readDocument } from '@test/operations/reportDocuments';

import { getTipSummary } from './tipQueries';
import { createTipReport } from './tipReport';

const TIP_OUT_ITEMS = [
  { rule: { id: 'bar', name: 'Bar', kind: 'fixed', amountCents: 1000 }, amountCents: 1000 },
  { rule: { id: 'host', name: 'Host', kind: 'fixed', amountCents: 500 }, amountCents: 500 },
];

const MARCH = { start: '2027-03-01', end: '2027-03-31' };

async function printReport(options) {
  const context = await createReportContext({ shifts: [buildShift()], ...options });
  const { records } = context;
  const [file] = await createTipReport(context, getTipSummary(records.jobs[0], records, MARCH));
  return readDocument(context, file);
}

async function printDailyRow(shiftValues) {
  const shifts = [buildShift({ cashTipsCents: 10_000, cardTipsCents: 20_000, ...shiftValues })];
  const { rows } = await printReport({ shifts });
  return rows.find(([date]) => date === 'Mon, Mar 15');
}

describe('the daily record of createTipReport', () => {
  it('shows the date on which the tips were entered', async () => {
    const row = await printDailyRow({ tipsEnteredAtMs: parseInstant('2027-04-01 23:30') });

    expect(row[1]).toBe('Apr 1, 2027');
  });

  it('names each recipient of a tip-out with the amount', async () => {
    const row = await printDailyRow({ tipOutCents: 1500, tipOutItems: TIP_OUT_ITEMS });

    expect(row.slice(2)).toEqual([
      '$100.00',
      '$200.00',
      '$15.00',
      '$285.00',
      'Bar $10.00 Host $5.00',
    ]);
  });

  it('names the recipients without amounts after an override', async () => {
    const row = await printDailyRow({
      tipOutCents: 1200,
      tipOutItems: TIP_OUT_ITEMS,
      tipOutOverridden: true,
    });

    expect(row.slice(4)).toEqual(['$12.00', '$288.00', 'Bar Host']);
  });

  it('nets 220 when 300 is pooled and 220 is received', async () => {
    const row = await printDailyRow({
      pool: buildTipPool(),
    });

    expect(row.slice(2)).toEqual(['$320.00', '$200.00', '$300.00', '$220.00', 'Tip pool $300.00']);
  });
});

describe('the form of createTipReport', () => {
  it('names the employer and not the job', async () => {
    const { text } = await printReport({ jobs: [buildJob({ name: 'Weekend gig' })] });

    expect(text).toContain('establishment, and address Harbor Grill LLC Period');
  });

  it.each([
    [true, 'us', true],
    [false, 'us', false],
    [false, 'ca-on', true],
  ])(
    'names Form 4070 and its deadline: %s under %s with tipped %s',
    async (expected, ruleSetId, tipped) => {
      const { text } = await printReport({ jobs: [buildJob({ ruleSetId, tipped })] });

      expect([text.includes('4070'), text.includes('Apr 10')]).toEqual([expected, expected]);
    },
  );

  it.each([
    [2, true],
    [1, false],
  ])('puts a payout on line %i when isOnPaycheck is %s', async (lineNumber, isOnPaycheck) => {
    const { rows } = await printReport({
      payItems: [buildTipPayout(MARCH, 9000, { isOnPaycheck })],
    });

    expect([rows[lineNumber][2], rows[4][2]]).toEqual(['$90.00', '$90.00']);
  });
});

describe('createTipReport in Québec', () => {
  const jobs = [buildJob({ ruleSetId: 'ca-qc' })];

  it('notes a pay period under 8% of sales', async () => {
    const shifts = [buildShift({ salesCents: 100_000, cardTipsCents: 7999 })];

    expect((await printReport({ jobs, shifts })).text).toContain('7.99% Under 8% of sales');
  });

  it('has no note at 8% before tip-out', async () => {
    const shifts = [buildShift({ salesCents: 100_000, cardTipsCents: 8000, tipOutCents: 2000 })];

    expect((await printReport({ jobs, shifts })).text).toContain('$80.00 8% Daily record');
  });

  it('leaves out the tips of a shift without sales', async () => {
    const shifts = [
      buildShift({ salesCents: 100_000, cardTipsCents: 10_000 }),
      buildDatedShift('2027-03-16', { cardTipsCents: 5000 }),
    ];

    expect((await printReport({ jobs, shifts })).text).toContain('10% 1 shift without sales');
  });
});
