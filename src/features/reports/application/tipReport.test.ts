import { buildShift, buildTipPool } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { createReportContext, readDocument } from '@test/operations/reportDocuments';

import { listEmployers } from '../domain/employers';
import { createTipReport } from './tipReport';

const TIP_OUT_ITEMS = [
  { rule: { id: 'bar', name: 'Bar', kind: 'fixed', amountCents: 1000 }, amountCents: 1000 },
  { rule: { id: 'host', name: 'Host', kind: 'fixed', amountCents: 500 }, amountCents: 500 },
];

async function printDailyRow(shiftValues) {
  const shifts = [buildShift({ cashTipsCents: 10_000, cardTipsCents: 20_000, ...shiftValues })];
  const context = await createReportContext({ shifts });
  const [employer] = listEmployers(context.records.jobs, shifts);
  const [file] = await createTipReport(context, employer, '2027-03');
  return readDocument(context, file).rows.find(([date]) => date === 'Mon, Mar 15');
}

describe('the daily record of createTipReport', () => {
  it('shows the date on which a past shift was entered', async () => {
    const row = await printDailyRow({ createdAtMs: parseInstant('2027-03-17 23:30') });

    expect(row[1]).toBe('Mar 17, 2027');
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
