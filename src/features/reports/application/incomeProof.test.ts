import { buildJob } from '@test/builders/jobs';
import { buildPaidLeave } from '@test/builders/payItems';
import { buildDatedShift } from '@test/builders/shifts';
import { createReportContext, readDocument } from '@test/operations/reportDocuments';

import { createIncomeProof } from './incomeProof';
import { getIncome, getIncomeRange } from './incomeQueries';

async function printProof(monthCount, options) {
  const context = await createReportContext(options);
  const scope = { currency: 'USD', range: getIncomeRange('2027-03-19', monthCount) };
  const [file] = await createIncomeProof(context, getIncome(context.records, scope));
  return readDocument(context, file);
}

describe('createIncomeProof', () => {
  it('averages the last three whole months, an empty one included', async () => {
    const dates = ['2026-11-30', '2026-12-01', '2027-02-28', '2027-03-01'];
    const shifts = dates.map((date) => buildDatedShift(date, { cashTipsCents: 4000 }));

    const { rows, text } = await printProof(3, { shifts });

    expect(rows.slice(1)).toEqual([
      ['December 2026', '8 h', '$160.00', '$40.00', '$200.00'],
      ['January 2027', '0 h', '$0.00', '$0.00', '$0.00'],
      ['February 2027', '8 h', '$160.00', '$40.00', '$200.00'],
      ['Total', '16 h', '$320.00', '$80.00', '$400.00'],
    ]);
    expect(text).toContain('Average monthly income, before tax $133.33');
  });

  it('leaves out the months before the first record', async () => {
    const { text } = await printProof(12, { shifts: [buildDatedShift('2027-01-11')] });

    expect(text).toContain('$80.00 $160.00 of wages and tips over 2 months');
  });

  it('adds up the jobs of one currency', async () => {
    const jobs = [
      buildJob(),
      buildJob({ id: 'job-2', employer: 'Café Luna' }),
      buildJob({ id: 'job-3', employer: 'Chez Paul', currency: 'CAD' }),
    ];
    const shifts = jobs.map(({ id }, index) => buildDatedShift(`2027-02-1${index}`, { jobId: id }));

    const { text } = await printProof(3, { jobs, shifts });

    expect(text).toContain(
      'Harbor Grill LLC · Café Luna Average monthly income, before tax $320.00',
    );
  });

  it('shows paid leave as a part of the wages', async () => {
    const { rows } = await printProof(3, { payItems: [buildPaidLeave('2027-02-10', 12_000)] });

    expect(rows[1]).toEqual(['February 2027', '0 h', '$120.00', '$120.00', '$0.00', '$120.00']);
  });

  it('says whose record it is, and has no notes', async () => {
    const shifts = [buildDatedShift('2027-02-10', { notes: 'Rude manager' })];

    const { text } = await printProof(3, { shifts });

    expect(text).toContain('This is the worker’s own record.');
    expect(text).not.toContain('Rude manager');
  });
});
