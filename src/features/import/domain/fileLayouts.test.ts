import { listImportedValues, previewCsv } from '@test/operations/csvImport';

describe('several shifts on a line', () => {
  it("counts the line's one tip-out once", async () => {
    const values = await listImportedValues(
      'Date,Hours,Tips,Hours,Tips,Tip out\n2026-03-13,4,50,5,140,20',
    );

    expect(values).toMatchObject([
      { cardTipsCents: 5000, tipOutCents: 2000 },
      { cardTipsCents: 14_000, tipOutCents: 0 },
    ]);
  });

  it.each([
    ',Lunch,,Dinner,,Total,\nDate,Hours,Tips,Hours,Tips,Hours,Tips\n2026-03-13,4,50,6,140,10,190',
    'Date,Lunch hours,Lunch tips,Dinner hours,Dinner tips,Hours,Tips\n2026-03-13,4,50,6,140,10,190',
    'Date,In,Out,Tips,In,Out,Tips,Total hours\n2026-03-13,11:00,15:00,50,17:00,23:00,140,10',
    'Date,Hours,Card,Hours,Card,Total tips\n2026-03-13,4,50,6,140,190',
    'Date,Hours,Tips,Hours,Tips,Net tips\n2026-03-13,4,50,6,140,190',
  ])("leaves out the line's totals in %j", async (text) => {
    const { plan } = await previewCsv(text);

    expect(plan.newRows).toMatchObject([
      { workedMinutes: 240, values: { cardTipsCents: 5000 } },
      { workedMinutes: 360, values: { cardTipsCents: 14_000 } },
    ]);
  });

  it('reads two months that stand side by side', async () => {
    const values = await listImportedValues('Date,Tips,,Date,Tips\n2026-03-13,50,,2026-04-02,60');

    expect(values).toMatchObject([
      { date: '2026-03-13', cardTipsCents: 5000 },
      { date: '2026-04-02', cardTipsCents: 6000 },
    ]);
  });
});

it.each([
  'Year,Month,Day,Hours\n2026,3,4,6',
  'Month,Date,Year,Hours\nMarch,4,26,6',
  'Jour;Mois;Heures\n4;03;6',
])('reads March 4, 2026 from %j', async (text) => {
  expect(await listImportedValues(text, { firstYear: 2026 })).toMatchObject([
    { date: '2026-03-04' },
  ]);
});

it('adds regular, overtime and double-time hours when there is no total', async () => {
  const text = 'Date,Regular hours,Overtime hours,Doubletime hours\n2026-03-13,8,4,1';

  expect(await listImportedValues(text)).toMatchObject([{ time: { workedMinutes: 780 } }]);
});

it.each([
  ['Notes', '2026-03-13,5,20,total'],
  ['Notes', '2026-03-13,8,20,day total'],
  ['Description', '2026-03-13,5,30,day total'],
])('keeps the shift whose %s end %j, below two days of 4 hours and 10.00', async (header, line) => {
  const text = `Date,Hours,Tips,${header}\n2026-03-11,4,10,\n2026-03-12,4,10,\n${line}`;

  expect(await listImportedValues(text)).toHaveLength(3);
});

it('skips a "day total" that adds up the shifts of its day', async () => {
  const text = 'Date,Hours,Notes\n2026-03-13,4,\n2026-03-13,5,\n2026-03-13,9,day total';

  expect(await listImportedValues(text)).toHaveLength(2);
});

it('keeps a paid break, and an unpaid one from the next line', async () => {
  const text =
    'Date,In,Out,Break name,Break start,Break end\n2026-03-13,16:00,23:00,Rest,18:00,18:10\n,,,Meal,20:00,20:30';

  const [{ time }] = await listImportedValues(text);

  expect(time.breaks).toMatchObject([{ paid: true }, { paid: false }]);
});

it.each([
  ['0,Rest,18:00,18:24', [{ paid: true }]],
  ['0.3,Meal,18:00,18:18', [{ paid: false }]],
  ['0,Meal,MISSED,MISSED', []],
])('reads the unpaid time and break %s as %j', async (cells, expected) => {
  const text = `Date,In,Out,Unpaid break time,Break name,Break start,Break end\n2026-03-13,16:00,23:00,${cells}`;

  const [{ time }] = await listImportedValues(text);

  expect(time.breaks).toMatchObject(expected);
});

it.each(['', 'n/a', '0'])(
  'imports tips beside the hours %j with an unknown length',
  async (hours) => {
    const [{ time }] = await listImportedValues(`Date,Hours,Tips\n2026-03-13,${hours},80`);

    expect(time).toEqual({ kind: 'unknown' });
  },
);

describe('at 15:00 on March 13', () => {
  const previewRow = (row) =>
    previewCsv(`Date,In,Out,Hours,Tips\n${row}`, { now: '2026-03-13 15:00' });

  it.each([
    '2026-03-13,17:00,23:00,,',
    '2026-03-13,13:00,16:00,,',
    '2026-03-13,,,6,',
    '2026-03-14,,,6,',
    '2026-03-14,17:00,close,,',
  ])('skips the scheduled shift %s', async (row) => {
    const { plan } = await previewRow(row);

    expect(plan.skippedRows).toEqual([{ lineNumber: 2, reason: 'scheduled' }]);
  });

  it.each(['2026-03-13,09:00,14:00,,', '2026-03-13,,,4,60'])(
    'imports the worked shift %s',
    async (row) => {
      expect((await previewRow(row)).plan.newRows).toHaveLength(1);
    },
  );
});
