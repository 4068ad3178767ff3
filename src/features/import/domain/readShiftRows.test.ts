import { buildJob } from '@test/builders/jobs';
import { buildShift } from '@test/builders/shifts';
import { listImportedValues, previewCsv } from '@test/operations/csvImport';

/** Builds a file with one row on 2026-03-13 and a column for each property of `cells`. */
function buildCsv(cells) {
  const row = { Date: '2026-03-13', ...cells };
  return `${Object.keys(row).join('\t')}\n${Object.values(row).join('\t')}`;
}

async function readRow(cells, options) {
  const [values] = await listImportedValues(buildCsv(cells), options);
  return values;
}

describe('time', () => {
  const EVENING = { start: '2026-03-13 17:00', end: '2026-03-14 01:00' };
  const BREAK = { start: '2026-03-13 19:00', end: '2026-03-13 19:30', paid: false };

  it.each([
    { Start: '5:00 PM', End: '1:00 AM' },
    { Start: '17:00', End: '1:00', Break: 'no' },
    { Shift: '5pm-1am' },
    { Start: '5:00 PM EDT', End: '1:00 AM EDT' },
    { Start: '21:00 UTC', End: '01:00 GMT-4' },
    { Start: '17:00', End: '1:00', Hours: '-16' },
    { Hours: '5:00 PM - 1:00 AM' },
    { Horario: 'de 17:00 a 1:00' },
    { 'AM in': '', 'AM out': '', 'PM in': '17:00', 'PM out': '1:00' },
    { Start: '17:00', End: '1:00', Hours: '8' },
    { Start: '17:00', End: '1:00', Hours: '0.333333333' },
    { Start: '2026-03-13T21:00:00Z', End: '2026-03-14T01:00:00-04:00' },
  ])('keeps the clock times of %j', async (cells) => {
    expect((await readRow(cells)).time).toEqual(buildShift(EVENING).time);
  });

  it.each([
    { Breaks: '19:00-19:30' },
    { Breaks: '0:30 (7:00 PM to 7:30 PM)', Duration: '7:30' },
    { Breaks: '0,5h (7:00 PM to 7:30 PM)', Duration: '7,5' },
    { 'Break start': '19:00', 'Break end': '19:30', Break: '30' },
  ])('keeps the break times of %j', async (cells) => {
    const { time } = await readRow({ Start: '17:00', End: '01:00', ...cells });

    expect(time).toEqual(buildShift({ ...EVENING, breaks: [BREAK] }).time);
  });

  it.each([
    [450, { Start: '17:00', End: '01:00', Hours: '7.5' }],
    [450, { Start: '17:00', End: '01:00', Break: '30' }],
    [450, { Start: '17:00', End: '01:00', Break: 'yes', Hours: '7.5' }],
    [480, { Start: '5:00', End: '1:00' }],
    [360, { Start: '5', End: '11 PM' }],
    [420, { Start: '5 PM', End: 'close', Hours: '7' }],
  ])('stores %d minutes, with the times in the notes, for %j', async (workedMinutes, cells) => {
    expect(await readRow(cells)).toMatchObject({
      time: { kind: 'duration', workedMinutes },
      notes: `${cells.Start} – ${cells.End}`,
    });
  });

  it.each([
    { Minutes: '450' },
    { 'Regular hours': '6', 'OT hours': '1.5' },
    { 'Regular hours': '6', 'OT hours': '1', 'Total hours': '7.5' },
    { Shift: '3:30-11' },
    { Hours: '7', Minutes: '30' },
    { Hours: '7.5', Minutes: '450' },
    { Hours: '7:30:00.000' },
  ])('reads %j as 450 minutes', async (cells) => {
    expect((await readRow(cells)).time.workedMinutes).toBe(450);
  });

  it('reads the gap between two ranges in one cell as an unpaid break', async () => {
    const { time } = await readRow({ Horaire: '17h-19h et 19h30-1h' });

    expect(time).toEqual(buildShift({ ...EVENING, breaks: [BREAK] }).time);
  });

  it("keeps both breaks of HoursTracker's semicolon-separated list", async () => {
    const { time } = await readRow({
      Start: '17:00',
      End: '01:00',
      Breaks: '0:10 (6:20 PM to 6:30 PM);0:20 (9:00 PM to 9:20 PM)',
    });

    expect(time.breaks).toHaveLength(2);
  });

  it('reads 06:00 to 11:00 as a morning', async () => {
    const { time } = await readRow({ Start: '06:00', End: '11:00' });

    expect(time).toEqual(buildShift({ start: '2026-03-13 06:00', end: '2026-03-13 11:00' }).time);
  });

  it('ignores equal start and end times beside hours', async () => {
    expect(await readRow({ Start: '12:00 AM', End: '12:00 AM', Hours: '6' })).toMatchObject({
      time: { kind: 'duration', workedMinutes: 360 },
      notes: '',
    });
  });

  it('ends at the first Out when the second In and Out are empty', async () => {
    const [{ time }] = await listImportedValues('Date,In,Out,In,Out\n2026-03-13,17:00,01:00,,');

    expect(time).toEqual(buildShift(EVENING).time);
  });
});

describe('tips', () => {
  it.each([
    [{ Tips: '100' }, [0, 100, 0]],
    [{ Cash: '30', Card: '70', 'Total tips': '100' }, [30, 70, 0]],
    [{ Cash: '30', 'Total tips': '100' }, [30, 70, 0]],
    [{ Card: '70', 'Total tips': '100' }, [30, 70, 0]],
    [{ Cash: '30', Card: '70', 'Tip out': '10', 'Total tips': '90' }, [30, 70, 10]],
    [{ Tips: '100', 'Tip out': '-10' }, [0, 100, 10]],
    [{ Tips: '100', 'Net tips': '90' }, [0, 100, 10]],
    [{ 'Net tips': '90', 'Tip out': '10' }, [0, 100, 10]],
    [{ Tips: '100', 'Tip in': '20' }, [0, 120, 0]],
    [{ 'Tips in': '100', 'Tips out': '20' }, [0, 100, 20]],
    [{ Cash: '30', Card: '70', 'Tip in': '20', 'Total tips': '120' }, [30, 90, 0]],
    [{ Gratuity: '100' }, [0, 100, 0]],
    [{ Card: '70', 'Total gratuity': '60', 'Total tips': '160' }, [30, 70, 0]],
    [{ 'Lunch tips': '30', 'Dinner tips': '70' }, [0, 100, 0]],
    [{ Tips: '100', 'Bar tip out': '6', 'Host tip out': '4' }, [0, 100, 10]],
  ])('reads %j as cash, card and tip-out %j', async (cells, expected) => {
    const { cashTipsCents, cardTipsCents, tipOutCents } = await readRow({ Hours: '6', ...cells });

    expect([cashTipsCents, cardTipsCents, tipOutCents].map((cents) => cents / 100)).toEqual(
      expected,
    );
  });

  it('stores an automatic gratuity as a service charge', async () => {
    const values = await readRow({ Hours: '6', 'Non cash tips': '70', 'Total gratuity': '60' });

    expect(values.serviceChargeCents).toBe(6000);
  });

  it.each([
    [true, { Tips: '100' }],
    [true, { Cash: '30', Card: '70', 'Tip in': '20' }],
    [undefined, { Cash: '30', Card: '70' }],
  ])('sets hasUnsplitTips to %s for %j', async (expected, cells) => {
    expect((await readRow({ Hours: '6', ...cells })).hasUnsplitTips).toBe(expected);
  });

  it("overrides the job's tip-out rule, so that editing the shift keeps its tips", async () => {
    const tipOutRules = [{ id: 'bar', name: 'Bar', kind: 'pctTips', percent: 10 }];

    const values = await readRow(
      { Hours: '6', Tips: '100' },
      { jobs: [buildJob({ tipOutRules })] },
    );

    expect(values).toMatchObject({ tipOutCents: 0, tipOutOverridden: true });
  });
});

describe('rows that are left out', () => {
  it.each([
    ['missingDate', { Date: '', Hours: '6' }],
    ['invalidDate', { Date: '2026-02-30', Hours: '6' }],
    ['dateMismatch', { Start: '4/20/26 5:00 PM', End: '4/20/26 11:00 PM' }],
    ['missingTime', { Start: '17:00', End: '' }],
    ['missingTime', { 'Regular hours': '', 'OT hours': '5' }],
    ['missingDayPeriod', { Start: '10:00', End: '11:00' }],
    ['invalidTime', { Start: '17:00', End: 'close' }],
    ['invalidHours', { Hours: '25' }],
    ['invalidHours', { Hours: '-6' }],
    ['invalidLength', { Start: '11:00 AM', End: '5:00 AM' }],
    ['invalidLength', { Start: '3/13/26 17:00', End: '3/13/26 16:00' }],
    ['invalidBreak', { Start: '17:00', End: '23:00', Break: '12:00-12:30' }],
    ['invalidAmount', { Hours: '6', Tips: '#REF!' }],
    ['negativeAmount', { Hours: '6', Tips: '-80' }],
    ['invalidValue', { Start: '17:00', End: '23:00', 'Time zone': 'Mars/Base' }],
    ['tipsMismatch', { Hours: '6', Cash: '30', Card: '70', 'Total tips': '120' }],
    ['otherCurrency', { Hours: '6', Currency: 'MXN' }],
    ['textTooLong', { Hours: '6', Section: 'x'.repeat(61) }],
  ])('reports %s for %j', async (reason, cells) => {
    const { plan } = await previewCsv(buildCsv(cells));

    expect(plan).toMatchObject({ newRows: [], unreadableRows: [{ lineNumber: 2, reason }] });
  });

  it('reports a row that an unquoted comma has split', async () => {
    const { plan } = await previewCsv('Date,Hours,Tips\n2026-03-13,6,1,020.00');

    expect(plan.unreadableRows).toEqual([{ lineNumber: 2, reason: 'extraCells' }]);
  });

  it.each([
    'Total,6,80',
    'Weekly average,6,80',
    ',Total,80',
    'Date,Hours,Tips',
    'APRIL',
    ',0:00,$0.00',
  ])('ignores the row %s', async (row) => {
    const { plan } = await previewCsv(`Date,Hours,Tips\n2026-03-13,6,80\n${row}`);

    expect(plan).toMatchObject({ newRows: [{ lineNumber: 2 }], unreadableRows: [] });
  });

  it('ignores a row with the note "Weekly total" that adds up the rows above it', async () => {
    const text = 'Date,Hours,Notes\n2026-03-12,8,\n2026-03-13,10,\n2026-03-14,18,Weekly total';

    expect(await listImportedValues(text)).toHaveLength(2);
  });

  it('keeps a shift that shares its row with a total beside the table', async () => {
    const text = 'Date,Hours,Tips,,,\n2026-03-13,6,80,,Total:,170\n2026-03-14,6,90,,,';

    expect(await listImportedValues(text)).toHaveLength(2);
  });

  it.each(['Total', 'Week total', 'Total do mês'])('ignores "%s" beside a date', async (label) => {
    const text = `Date,Shift,Hours\n2026-03-13,Lunch,4\n2026-03-13,Dinner,6\n2026-03-13,${label},10`;

    expect(await listImportedValues(text)).toHaveLength(2);
  });

  it.each([
    { Hours: '' },
    { Hours: 'OFF' },
    { Hours: 'Folga' },
    { Hours: 'congé' },
    { Hours: '0', Tips: '$0.00' },
  ])('counts %j as a day off', async (cells) => {
    const { plan } = await previewCsv(buildCsv(cells));

    expect(plan).toMatchObject({
      newRows: [],
      unreadableRows: [],
      skippedRows: [{ reason: 'dayOff' }],
    });
  });
});
