import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildPaidLeave, buildTipPayout } from '@test/builders/payItems';
import { buildHoursShift, buildPayRecords, buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import Papa from 'papaparse';

import { createLocale } from '@/i18n/locale';
import { sumBy } from '@/utils/collections';

import { exportShiftsCsv } from './exportShiftsCsv';

async function exportText(shifts, overrides = {}) {
  const bytes = await exportShiftsCsv({
    jobs: [buildJob()],
    records: buildPayRecords(shifts),
    range: { start: '2027-03-01', end: '2027-03-31' },
    locale: createLocale('en', buildDeviceLocale()),
    ...overrides,
  });
  return Buffer.from(bytes).toString();
}

async function exportRows(shifts, overrides) {
  return Papa.parse(await exportText(shifts, overrides), { header: true, skipEmptyLines: true })
    .data;
}

it('writes a byte-order mark, a header and one CRLF line for each shift', async () => {
  const shift = buildShift({
    breaks: [{ start: '2027-03-15 12:00', end: '2027-03-15 12:30', paid: false }],
    cashTipsCents: 4000,
    cardTipsCents: 11_050,
    tipOutCents: 1500,
    salesCents: 120_000,
    notes: 'Busy, "very"',
  });

  expect((await exportText([shift])).split('\r\n')).toEqual([
    '\ufeffDate,Job,Role,Start,End,Unpaid breaks,Hours,Wages,Cash tips,Card tips,Tip-out,Net tips,Wages and tips,Sales,Currency,Section,Notes,End date,Time zone,UTC offset',
    '2027-03-15,Harbor Grill,,09:00,17:00,12:00–12:30,7.5,150.00,40.00,110.50,15.00,135.50,285.50,1200.00,USD,,"Busy, ""very""",2027-03-15,America/New_York,UTC-04:00',
    '',
  ]);
});

it('uses semicolons and decimal commas on a phone with a decimal comma', async () => {
  const locale = createLocale('fr', buildDeviceLocale({ decimalSeparator: ',' }));

  const text = await exportText([buildHoursShift('2027-03-15', { hours: 5.5 })], { locale });

  expect(text).toContain('2027-03-15;Harbor Grill;;;;;5,5;110,00;');
});

it.each(['=1+1', '+1', '-1', '@name', ' =1', '\t=1'])(
  'keeps the note %j as text',
  async (notes) => {
    const [row] = await exportRows([buildShift({ notes })]);

    expect(row.Notes).toBe(`'${notes}`);
  },
);

it('keeps a job, role and section that start with = as text', async () => {
  const shift = buildShift({ roleId: 'name:=B', section: '=C' });

  const [row] = await exportRows([shift], { jobs: [buildJob({ name: '=A' })] });

  expect(row).toMatchObject({ Job: "'=A", Role: "'=B", Section: "'=C" });
});

it('includes the first and last day of the range and no other', async () => {
  const dates = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];

  const rows = await exportRows(dates.map((date) => buildHoursShift(date)));

  expect(rows.map((row) => row.Date)).toEqual(['2027-03-01', '2027-03-31']);
});

it('leaves out the shifts of other jobs', async () => {
  expect(await exportRows([buildShift({ jobId: 'job-2' })])).toEqual([]);
});

it('counts the hours before the range toward overtime', async () => {
  const shifts = [15, 16, 17, 18, 19].map((day) =>
    buildHoursShift(`2027-03-${day}`, { hours: 10 }),
  );

  const [row] = await exportRows(shifts, { range: { start: '2027-03-19', end: '2027-03-19' } });

  expect(row.Wages).toBe('300.00');
});

it("adds up four shifts of 95.315 to the period's 381.26", async () => {
  const shifts = [15, 16, 17, 18].map((day) => buildHoursShift(`2027-03-${day}`, { hours: 5.5 }));

  const rows = await exportRows(shifts, { jobs: [buildJob({ rateCents: 1733 })] });

  expect(sumBy(rows, (row) => Math.round(row.Wages * 100))).toBe(38_126);
});

it.each([
  [{ start: '2027-03-14', end: '2027-03-20' }, ['120.00', '-40.00']],
  [{ start: '2027-03-21', end: '2027-03-27' }, ['40.00']],
])('gives the hours that a fixed workday moves across %j a row', async (range, expected) => {
  const shift = buildShift({ start: '2027-03-20 20:00', end: '2027-03-21 02:00' });

  const rows = await exportRows([shift], { jobs: [buildJob({ workdayStartMinute: 0 })], range });

  expect(rows.map((row) => row.Wages)).toEqual(expected);
});

it('lists pay items among the shifts, and counts a tip payout once', async () => {
  const payItems = [
    buildPaidLeave('2027-03-12', 16_000, { minutes: 480 }),
    buildBonus('2027-03-16', 5000),
    buildTipPayout({ start: '2027-03-15', end: '2027-03-21' }, 9000),
  ];

  const rows = await exportRows([], { records: buildPayRecords([buildShift()], payItems) });

  expect(rows).toMatchObject([
    { 'Non-shift entry': 'Paid day off', Wages: '160.00', Hours: '', 'Paid hours off': '8' },
    { 'Non-shift entry': '', 'Net tips': '90.00', 'Share of tip payout': '90.00' },
    { 'Non-shift entry': 'Bonus', Wages: '50.00' },
    { 'Non-shift entry': 'Tip payout', 'Net tips': '0.00', 'Entry amount': '90.00' },
  ]);
});

it('names no recipient of a 30.00 tip-out that was overridden to 10.00', async () => {
  const rule = { id: 'bar', name: 'Bar', kind: 'fixed', amountCents: 3000 };
  const shift = buildShift({
    tipOutItems: [{ rule, amountCents: 3000 }],
    tipOutCents: 1000,
    tipOutOverridden: true,
  });

  expect(await exportText([shift])).not.toContain('Bar');
});

it('writes a role change with its time', async () => {
  const roleChanges = [{ startMs: parseInstant('2027-03-15 13:00'), roleId: 'name:Bartender' }];

  const [row] = await exportRows([buildShift({ roleChanges })]);

  expect(row['Role changes']).toBe('13:00 → Bartender');
});

it('keeps 20.00 of reimbursement out of the wages', async () => {
  const jobs = [buildJob({ distanceRate: { rateCents: 50, unit: 'mi' } })];

  const [row] = await exportRows([buildShift({ distance: { value: 40, unit: 'mi' } })], { jobs });

  expect(row).toMatchObject({ Reimbursement: '20.00', 'Wages and tips': '160.00' });
});

it('keeps the whole wages of a shift that a fixed workday splits between periods', async () => {
  const shift = buildShift({ start: '2027-03-20 20:00', end: '2027-03-21 02:00' });

  const [row] = await exportRows([shift], { jobs: [buildJob({ workdayStartMinute: 0 })] });

  expect(row.Wages).toBe('120.00');
});

it('rejects once the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(exportText([buildShift()], { signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
});
