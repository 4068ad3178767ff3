import { buildJob } from '@test/builders/jobs';
import { buildShift } from '@test/builders/shifts';
import { createReportContext, readDocument } from '@test/operations/reportDocuments';

import { createShiftLogPdf } from './shiftLog';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };

async function printLog({ damagedMonths = [], ...options }) {
  const context = await createReportContext({ shifts: [buildShift()], ...options });
  const records = { ...context.records, damagedMonths };
  const [file] = await createShiftLogPdf(
    { ...context, records },
    { jobs: records.jobs, range: MARCH },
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
