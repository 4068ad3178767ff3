import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildPayRecords, buildShift } from '@test/builders/shifts';
import Papa from 'papaparse';

import { createLocale } from '@/i18n/locale';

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

it("gives a pay period's rounding difference to its last shift", async () => {
  const shifts = [15, 16, 17, 18].map((day) => buildHoursShift(`2027-03-${day}`, { hours: 5.5 }));

  const rows = await exportRows(shifts, { jobs: [buildJob({ rateCents: 1733 })] });

  expect(rows.map((row) => row.Wages)).toEqual(['95.32', '95.32', '95.32', '95.30']);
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
