import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildShift, buildTimedShift } from '@test/builders/shifts';
import { buildImportedShifts, previewCsv } from '@test/operations/csvImport';

import { applyShiftEdit } from '@/features/shifts/domain/editHistory';

const DOUBLE = 'Date,Hours,Tips\n2026-03-13,5,50\n2026-03-13,5,120';
const LUNCH_BREAK = { start: '2027-03-15 12:00', end: '2027-03-15 12:30', paid: false };

async function compareCsv(text, shifts, options) {
  return (await previewCsv(text, { shifts, ...options })).comparison;
}

describe('pairing', () => {
  it.each([
    ['hours', DOUBLE],
    ['equal rows', DOUBLE.replace('120', '50')],
    ['no hours', 'Date,Tips\n2026-03-13,50\n2026-03-13,50'],
    ['clock times', 'Date,In,Out\n2026-03-13,11:00,14:00\n2026-03-13,17:00,23:00'],
    [
      'times in the notes',
      'Date,In,Out,Break,Notes\n2026-03-13,11:00,14:00,30,a\n2026-03-13,17:00,23:00,30,',
    ],
  ])(
    'finds both shifts the same when a file with %s is imported twice',
    async (_description, text) => {
      const { samePairs } = await compareCsv(text, await buildImportedShifts(text));

      expect(samePairs).toHaveLength(2);
    },
  );

  it("leaves a day's other shift of the same length new", async () => {
    const { newRows } = await compareCsv(DOUBLE, [
      buildHoursShift('2026-03-13', { cardTipsCents: 12_000 }),
    ]);

    expect(newRows).toMatchObject([{ lineNumber: 2 }]);
  });

  it('pairs the row with the closest hours when none is equal', async () => {
    const text = 'Date,Hours\n2026-03-13,3\n2026-03-13,5.5';

    const { conflicts } = await compareCsv(text, [buildHoursShift('2026-03-13')]);

    expect(conflicts).toMatchObject([{ row: { lineNumber: 3 }, differenceMinutes: 30 }]);
  });

  describe.each([
    'Date,Hours,Tips\n2026-03-13,5,50',
    'Date,In,Out,Tips\n2026-03-13,10:00,15:00,50',
    'Date,In,Out,Break,Tips\n2026-03-13,10:00,15:30,30,50',
  ])('an import of %j', (text) => {
    it.each([
      [
        'another day',
        { date: '2026-04-02', time: buildTimedShift('2026-04-02', '10:00-15:00').time },
      ],
      ['other times', { time: buildTimedShift('2026-03-13', '17:00-23:00').time }],
      ['another job', { jobId: 'job-2' }],
      [
        'other hours and tips',
        { cardTipsCents: 5500, time: { kind: 'duration', workedMinutes: 330 } },
      ],
    ])('conflicts with its row after an edit to %s', async (_description, changes) => {
      const [shift] = await buildImportedShifts(text);

      const { conflicts } = await compareCsv(text, [
        applyShiftEdit(shift, { ...shift, ...changes }, 1),
      ]);

      expect(conflicts).toHaveLength(1);
    });
  });

  it('pairs overlapping times across midnight, and does not offer to add the row', async () => {
    const shifts = [buildTimedShift('2026-03-12', '23:55-06:00')];

    const { conflicts } = await compareCsv('Date,In,Out\n2026-03-13,00:05,06:00', shifts);

    expect(conflicts).toMatchObject([{ actions: ['keep', 'replace'], differenceMinutes: -10 }]);
  });

  it.each([
    ['other clock times', 'Date,In,Out\n2027-03-15,17:00,23:00', {}],
    ['another job', 'Date,Hours\n2027-03-15,8', { jobId: 'job-2' }],
  ])('leaves a row new beside a shift with %s', async (_description, text, overrides) => {
    expect((await compareCsv(text, [buildShift(overrides)])).newRows).toHaveLength(1);
  });

  it('compares one shift with both rows into which a time clock splits it', async () => {
    const text = 'Date,In,Out\n2027-03-15,09:00,12:00\n2027-03-15,12:30,16:50';

    const { conflicts } = await compareCsv(text, [buildShift({ breaks: [LUNCH_BREAK] })]);

    expect(conflicts).toMatchObject([{ otherRows: [{ lineNumber: 3 }], differenceMinutes: -10 }]);
  });

  it.each([
    'Date,In,Out\n2026-03-13,11:00,15:00\n2026-03-13,15:30,21:20',
    'Date,Hours\n2026-03-13,4\n2026-03-13,6',
    'Date,Tips\n2026-03-13,50\n2026-03-13,140',
  ])('compares a day of 10 hours and 190.00 with both of its parts in %j', async (text) => {
    const shifts = [buildHoursShift('2026-03-13', { hours: 10, cardTipsCents: 19_000 })];

    expect(await compareCsv(text, shifts)).toMatchObject({
      newRows: [],
      conflicts: [{ actions: ['keep', 'replace'], differenceCents: 0 }],
    });
  });

  it("compares a row of 10 hours with both of the day's shifts of 4 and 6", async () => {
    const shifts = [4, 6].map((hours) => buildHoursShift('2026-03-13', { hours }));

    const { conflicts } = await compareCsv('Date,Hours\n2026-03-13,10', shifts);

    expect(conflicts).toMatchObject([{ actions: ['keep'], differenceMinutes: 0 }]);
  });

  it.each(['Tips', 'Card'])(
    'counts once the %s that only the last part of a shift has',
    async (header) => {
      const text = `Date,In,Out,${header}\n2027-03-15,09:00,13:00,\n2027-03-15,13:00,17:00,190`;

      const { conflicts } = await compareCsv(text, [buildShift({ cardTipsCents: 19_000 })]);

      expect(conflicts).toMatchObject([{ mergedValues: { cardTipsCents: 0 }, differenceCents: 0 }]);
    },
  );

  it.each([
    'Date,In,Out\n2027-03-15,09:00,17:00',
    'Date,Job,Hours,Tips\n2027-03-15,Old name,8,190',
  ])('pairs %j with the same shift at another job', async (text) => {
    const shifts = [buildShift({ jobId: 'job-2', cardTipsCents: 19_000 })];

    expect((await compareCsv(text, shifts)).conflicts).toMatchObject([{ changedColumns: ['job'] }]);
  });

  it('leaves out a repeated row whose times go in the notes', async () => {
    const text = `Date,In,Out,Break${'\n2026-03-13,16:00,22:00,30'.repeat(2)}`;

    const { unreadableRows } = await compareCsv(text, []);

    expect(unreadableRows).toEqual([{ lineNumber: 3, reason: 'overlap' }]);
  });

  it('compares one row with both shifts that it covers', async () => {
    const shifts = ['09:00-13:00', '13:00-17:00'].map((times) =>
      buildTimedShift('2027-03-15', times),
    );

    const { conflicts } = await compareCsv('Date,In,Out\n2027-03-15,09:00,17:00', shifts);

    expect(conflicts).toMatchObject([{ actions: ['keep'], differenceMinutes: 0 }]);
  });
});

describe('a shift from 09:00 to 17:00 with a 30-minute break, 30 cash, 120 card and a 10 tip-out', () => {
  const shift = buildShift({
    breaks: [LUNCH_BREAK],
    cashTipsCents: 3000,
    cardTipsCents: 12_000,
    tipOutCents: 1000,
    notes: 'Patio ',
  });

  function compareRow(cells) {
    const row = { Date: '2027-03-15', ...cells };
    return compareCsv(`${Object.keys(row)}\n${Object.values(row)}`, [shift]);
  }

  it.each([
    { Hours: '7.5' },
    { In: '09:00', Out: '17:00' },
    { In: '09:00', Out: '17:00', Break: '12:00-12:30' },
    { In: '09:00', Out: '17:00', Break: '0.5', Hours: '7.51' },
    { Tips: '150' },
    { 'Net tips': '140' },
    { Hours: '7.5', Cash: '', Notes: 'Patio' },
    { Hours: '7.5', Position: 'Server' },
  ])('is the same as %j', async (cells) => {
    expect((await compareRow(cells)).samePairs).toHaveLength(1);
  });

  it.each([
    [{ Tips: '155' }, ['cardTips']],
    [{ Cash: '0', Card: '120' }, ['cashTips']],
    [{ In: '09:00', Out: '16:52' }, ['end', 'hours']],
    [{ In: '09:00', Out: '17:00', Break: '13:00-13:30' }, ['unpaidBreaks']],
    [{ In: '09:00', Out: '17:00', Break: '' }, ['unpaidBreaks', 'hours']],
    [{ Hours: '7:24' }, ['start', 'end', 'unpaidBreaks', 'hours']],
  ])('differs from %j in %j', async (cells, changedColumns) => {
    expect((await compareRow(cells)).conflicts).toMatchObject([{ changedColumns }]);
  });
});

it('finds a shift the same after the phone has changed time zone', async () => {
  const shifts = [buildShift({ timeZone: 'Asia/Manila' })];

  const { samePairs } = await compareCsv('Date,In,Out\n2027-03-15,09:00,17:00', shifts);

  expect(samePairs).toHaveLength(1);
});

it("counts 4 shaved minutes that the job's rounding would hide", async () => {
  const jobs = [buildJob({ roundingMinutes: 15 })];

  const { conflicts } = await compareCsv('Date,In,Out\n2027-03-15,09:04,17:00', [buildShift()], {
    jobs,
  });

  expect(conflicts).toMatchObject([{ differenceMinutes: -4 }]);
});
