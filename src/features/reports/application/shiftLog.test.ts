import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildTipPayout } from '@test/builders/payItems';
import { buildShift } from '@test/builders/shifts';
import { createReportContext, readDocument } from '@test/operations/reportDocuments';

import { createShiftLogPdf } from './shiftLog';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };

async function printLog({ damagedMonths = [], ...options }) {
  const context = await createReportContext({ shifts: [buildShift()], ...options });
  const records = { ...context.records, damagedMonths };
  const [file] = await createShiftLogPdf(
    { ...context, records },
    { jobs: records.jobs, range: MARCH, includesNotes: true },
  );
  return readDocument(context, file);
}

describe('createShiftLogPdf', () => {
  it('includes the last day of the range and not the day after', async () => {
    const { text } = await printLog({
      shifts: [
        buildShift({ start: '2027-03-31 20:00', end: '2027-04-01 02:00', cardTipsCents: 5000 }),
        buildShift({ start: '2027-04-01 20:00', end: '2027-04-01 22:00', cardTipsCents: 7000 }),
      ],
    });

    expect(text).toContain('Shifts 1 Hours 6 h Expected gross wages $120.00 Net tips $50.00');
  });

  it('prints the unpaid break and the wages of a shift', async () => {
    const breaks = [{ start: '2027-03-15 13:00', end: '2027-03-15 13:30', paid: false }];
    const { rows } = await printLog({ shifts: [buildShift({ breaks })] });

    expect(rows).toContainEqual([
      'Mon, Mar 15 9:00 AM – 5:00 PM',
      '30 min',
      '7 h 30 min',
      '$150.00',
    ]);
  });

  it('lists a pay item of a job without shifts', async () => {
    const { rows } = await printLog({ shifts: [], payItems: [buildBonus('2027-03-16', 5000)] });

    expect(rows).toContainEqual(['Bonus', 'Mar 16, 2027', '$50.00']);
  });

  it('counts a tip payout in the net tips of its shift', async () => {
    const { rows } = await printLog({ payItems: [buildTipPayout(MARCH, 9000)] });

    expect(rows).toContainEqual(['Total', '8 h', '$160.00', '$90.00', '$90.00']);
  });

  it('states a reimbursement outside the wages', async () => {
    const { text } = await printLog({
      jobs: [buildJob({ distanceRate: { rateCents: 50, unit: 'mi' } })],
      shifts: [buildShift({ distance: { value: 40, unit: 'mi' } })],
    });

    expect(text).toMatch(/wages \$160\.00 .* Not counted here: \$20\.00/);
  });

  it('explains the hours of a job with a fixed workday', async () => {
    const { text } = await printLog({ jobs: [buildJob({ workdayStartMinute: 240 })] });

    expect(text).toContain('workday, which starts at 4:00 AM, so the two totals can differ');
  });

  it('prints markup in a note as text', async () => {
    const notes = '<img src=x> & "more"';
    const { text } = await printLog({ shifts: [buildShift({ notes })] });

    expect(text).toContain(notes);
  });

  it('prints no clock times for an hours-only shift', async () => {
    const time = { kind: 'duration', workedMinutes: 450 };
    const { text } = await printLog({ shifts: [buildShift({ time })] });

    expect(text).toContain('Mon, Mar 15 Hours only 7 h 30 min');
  });

  it('prints the disclaimer in the language of the app', async () => {
    const { text } = await printLog({ settings: { language: 'fr' } });

    expect(text).toMatch(/estimations/);
  });

  it('names a damaged month of the range', async () => {
    const { text } = await printLog({ damagedMonths: ['2027-03', '2026-01'] });

    expect(text).toContain('Shifts saved for March 2027 can’t be read');
  });

  it.each([
    ['us', 'FR', '612pt 792pt'],
    ['mx', 'MX', '612pt 792pt'],
    ['br', 'US', '595pt 842pt'],
    ['custom', 'FR', '595pt 842pt'],
    ['custom', 'CA', '612pt 792pt'],
  ])('sizes a %s job on a phone in %s at %s', async (ruleSetId, regionCode, expectedSize) => {
    const { markup } = await printLog({
      jobs: [buildJob({ ruleSetId })],
      deviceLocale: { regionCode },
    });

    expect(markup).toContain(`size: ${expectedSize}`);
  });
});
