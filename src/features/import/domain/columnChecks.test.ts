import { listImportedValues, previewCsv } from '@test/operations/csvImport';

describe('a "Tips" column beside "Cash tips"', () => {
  const TEXT = 'Date,Hours,Tips,Cash tips\n2026-03-13,6,100,30';

  it('asks whether it includes the cash, and offers card tips instead', async () => {
    expect(await previewCsv(TEXT)).toMatchObject({
      question: 'tipTotal',
      ambiguousTips: { columnIndex: 2, separateField: 'cardTips' },
    });
  });

  it('reads 70.00 of card tips once it is confirmed as the total', async () => {
    const [values] = await listImportedValues(TEXT, { isTipTotalConfirmed: true });

    expect(values).toMatchObject({ cashTipsCents: 3000, cardTipsCents: 7000 });
  });
});

describe('an "Hours" column beside "OT hours"', () => {
  const TEXT = 'Date,Hours,OT hours\n2026-03-13,9,1';

  it('asks whether it includes the overtime, and offers regular hours instead', async () => {
    expect(await previewCsv(TEXT)).toMatchObject({
      question: 'hoursTotal',
      ambiguousOvertime: { columnIndex: 1, separateField: 'regularHours' },
    });
  });

  it('reads 540 minutes once it is confirmed as the total', async () => {
    const [{ time }] = await listImportedValues(TEXT, { isHoursTotalConfirmed: true });

    expect(time.workedMinutes).toBe(540);
  });
});

describe('a column with no field', () => {
  async function listIgnoredHeaders(header, cell) {
    const { plan } = await previewCsv(`Date,Hours,Tips,${header}\n2026-03-13,6,100,${cell}`);
    return plan.ignoredHeaders;
  }

  it.each([
    'Venmo tips',
    'Tip share',
    'Débit',
    'Busser',
    'Comida',
    'Cocina',
    '10%',
    'Sick hours',
    'Date',
  ])('is reported under the header %s', async (header) => {
    expect(await listIgnoredHeaders(header, '5')).toEqual([header]);
  });

  it.each(['Tip %', 'Tips/hr', 'Avg tips', 'Wages and tips', 'Salaire et pourboires', 'Tipo'])(
    'is not reported under the header %s',
    async (header) => {
      expect(await listIgnoredHeaders(header, '5')).toEqual([]);
    },
  );

  it('is not reported when it holds only zeros', async () => {
    expect(await listIgnoredHeaders('Venmo tips', '0.00')).toEqual([]);
  });
});
