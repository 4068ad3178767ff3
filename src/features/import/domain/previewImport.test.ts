import { buildJob } from '@test/builders/jobs';
import { listImportedValues, previewCsv } from '@test/operations/csvImport';

function buildDatesCsv(dates) {
  return ['Date,Hours', ...dates.map((date) => `${date},6`)].join('\n');
}

describe('date order', () => {
  it.each([
    [['03/04/2026', '13/04/2026'], '2026-04-03'],
    [['03/04/2026', '03/14/2026'], '2026-03-04'],
    [['13/04/26', '14/04/26'], '2026-04-13'],
    [['04/04/2026', '05/05/2026'], '2026-04-04'],
  ])('reads the first of %j as %s without asking', async (dates, expected) => {
    const [values] = await listImportedValues(buildDatesCsv(dates));

    expect(values.date).toBe(expected);
  });

  it.each([
    ['the rows disagree', ['03/04/2026', '13/04/2026', '04/14/2026']],
    ['only an ISO date is unambiguous', ['03/04/2026', '2026-04-14']],
    ['the year could be first', ['26-03-13', '26-03-14']],
    ['the year could be before a slash', ['26/03/13', '26/03/14']],
  ])('asks when %s', async (_description, dates) => {
    expect((await previewCsv(buildDatesCsv(dates))).question).toBe('dateOrder');
  });
});

describe('dates with no year', () => {
  it('asks for the year of the first one', async () => {
    expect(await previewCsv(buildDatesCsv(['14-Oct', '15-Oct']))).toMatchObject({
      question: 'firstYear',
      yearlessDate: '14-Oct',
    });
  });

  it('asks for the order of 3/4 once the year is known', async () => {
    const { question } = await previewCsv(buildDatesCsv(['3/4']), { firstYear: 2023 });

    expect(question).toBe('dateOrder');
  });

  it.each([
    ['oldest first', ['Sat 12/30', 'Tue 1/2', '2/29'], '2023-12-30,2024-01-02,2024-02-29'],
    ['newest first', ['3-Jan', '2-Jan', '30-Dec'], '2023-01-03,2023-01-02,2022-12-30'],
    [
      'with a gap of 11 months',
      ['1/15', '1/16', '12/15', '12/16'],
      '2023-01-15,2023-01-16,2023-12-15,2023-12-16',
    ],
    ['of one January and one December', ['1/2', '12/30'], '2023-01-02,2023-12-30'],
    ['day first', ['12/3', '13/3', '1/4'], '2023-03-12,2023-03-13,2023-04-01'],
    [
      'with a late entry',
      ['5/30', '6/2', '5/31', '6/3'],
      '2023-05-30,2023-06-02,2023-05-31,2023-06-03',
    ],
    [
      'with a late entry at New Year',
      ['12/30', '1/2', '12/31', '1/3'],
      '2023-12-30,2024-01-02,2023-12-31,2024-01-03',
    ],
    [
      'of two summers',
      ['6/20', '8/30', '6/15', '7/1'],
      '2023-06-20,2023-08-30,2024-06-15,2024-07-01',
    ],
  ])('dates the rows %s from 2023', async (_description, dates, expected) => {
    const values = await listImportedValues(buildDatesCsv(dates), { firstYear: 2023 });

    expect(values.map(({ date }) => date).join()).toBe(expected);
  });
});

describe('an amount with three digits after its separator', () => {
  const PESOS = 'Fecha;Horas;Propinas\n2026-03-13;6;15.000';

  it('asks when no other number shows the decimal separator', async () => {
    expect((await previewCsv(PESOS)).question).toBe('separatorRole');
  });

  it('reads thousands when the decimals use the other separator', async () => {
    const [values] = await listImportedValues(PESOS.replace(';6;', ';6,5;'));

    expect(values.cardTipsCents).toBe(1_500_000);
  });

  it.each([
    ['thousands', 1_500_000],
    ['decimal', 1500],
  ])('follows the answer %s to %d cents', async (separatorRole, expected) => {
    const [values] = await listImportedValues(PESOS, { separatorRole });

    expect(values.cardTipsCents).toBe(expected);
  });
});

describe('hours such as 7.30', () => {
  const TEXT = 'Date,Hours\n2026-03-13,7.30\n2026-03-14,6.45';

  it('asks whether the fraction is minutes', async () => {
    expect((await previewCsv(TEXT)).question).toBe('hoursFraction');
  });

  it('asks also in a spreadsheet with a Currency column', async () => {
    const { question } = await previewCsv('Date,Hours,Currency\n2026-03-13,7.30,USD');

    expect(question).toBe('hoursFraction');
  });

  it('reads decimals when another row has 6.75', async () => {
    const [{ time }] = await listImportedValues(TEXT.replace('6.45', '6.75'));

    expect(time.workedMinutes).toBe(438);
  });

  it.each([
    ['minutes', 450],
    ['decimal', 438],
  ])('follows the answer %s to %d minutes', async (hoursFraction, expected) => {
    const [{ time }] = await listImportedValues(TEXT, { hoursFraction });

    expect(time.workedMinutes).toBe(expected);
  });
});

describe('jobs', () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2', name: 'Café Luna' })];
  const TWO_JOBS = 'Date,Job,Hours\n2026-03-13,CAFE LUNA,6\n2026-03-14,Pizza,5';

  it('asks about an unknown job among several', async () => {
    expect((await previewCsv(TWO_JOBS, { jobs })).question).toBe('unknownJobs');
  });

  it.each([
    ['merged', { unknownJobAction: 'merge' }, ['job-2', 'job-1']],
    ['skipped', { unknownJobAction: 'skip' }, ['job-2']],
    ['assigned', { jobIds: new Map([['pizza', 'job-2']]) }, ['job-2', 'job-2']],
  ])(
    'matches a job by name while the unknown one is %s',
    async (_description, choices, expected) => {
      const values = await listImportedValues(TWO_JOBS, { jobs, ...choices });

      expect(values.map(({ jobId }) => jobId)).toEqual(expected);
    },
  );
});
