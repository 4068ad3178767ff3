import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildRunningShift, buildTimedShift } from '@test/builders/shifts';
import { previewCsv } from '@test/operations/csvImport';

it.each([
  ['overlap', 'Date,In,Out\n2026-03-13,11:00,18:00\n2026-03-13,17:00,23:00'],
  ['dayTooLong', 'Date,Hours\n2026-03-13,14\n2026-03-13,14'],
  ['runningOverlap', 'Date,In,Out\n2027-03-18,16:00,18:00\n2027-03-19,16:00,18:00'],
])('reports %s for the second row', async (reason, text) => {
  const { plan } = await previewCsv(text, { runningShift: buildRunningShift() });

  expect(plan.unreadableRows).toEqual([{ lineNumber: 3, reason }]);
});

it('adds a conflicting row as another shift', async () => {
  const shifts = [buildHoursShift('2026-03-13')];

  const { plan } = await previewCsv('Date,Hours\n2026-03-13,6', { shifts, conflictAction: 'add' });

  expect(plan).toMatchObject({ newRows: [{ workedMinutes: 360 }], replacements: [] });
});

it('refuses to add a conflicting row that makes a day of 27 hours', async () => {
  const shifts = [buildHoursShift('2026-03-13', { hours: 14 })];

  const { plan } = await previewCsv('Date,Hours\n2026-03-13,13', { shifts, conflictAction: 'add' });

  expect([...plan.refusals.values()]).toEqual(['dayTooLong']);
});

describe('replacing two adjacent shifts', () => {
  const shifts = ['10:00-14:00', '14:00-18:00'].map((times) =>
    buildTimedShift('2026-03-13', times),
  );

  it('moves the time between them', async () => {
    const text = 'Date,In,Out\n2026-03-13,10:00,15:00\n2026-03-13,15:00,18:00';

    const { plan } = await previewCsv(text, { shifts, conflictAction: 'replace' });

    expect(plan.replacements).toHaveLength(2);
  });

  it('refuses rows that overlap each other', async () => {
    const text = 'Date,In,Out\n2026-03-13,10:00,15:00\n2026-03-13,13:30,18:00';

    const { plan } = await previewCsv(text, { shifts, conflictAction: 'replace' });

    expect([...plan.refusals.values()]).toEqual(['overlap', 'overlap']);
  });
});

it("pairs a locked job's stored shift, and skips its new row", async () => {
  const { plan } = await previewCsv('Date,Job,Hours\n2026-03-13,Pizza,5\n2026-03-14,Pizza,5', {
    jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Pizza' })],
    shifts: [buildHoursShift('2026-03-13', { jobId: 'job-2' })],
    lockedJobIds: ['job-2'],
  });

  expect(plan).toMatchObject({
    newRows: [],
    samePairs: [{ row: { lineNumber: 2 } }],
    skippedRows: [{ lineNumber: 3, reason: 'lockedJob' }],
  });
});

it('accounts for every line but the header', async () => {
  const lines = [
    'My tips',
    'Date,Hours',
    '2026-03-11,5',
    '2026-03-12,6',
    '2026-03-13,7',
    '2026-03-14,off',
    '2026-03-15,long',
    'Total,18',
  ];
  const shifts = [buildHoursShift('2026-03-11'), buildHoursShift('2026-03-12')];

  const { plan } = await previewCsv(lines.join('\n'), { shifts });

  expect(plan).toMatchObject({
    samePairs: [{ row: { lineNumber: 3 } }],
    conflicts: [{ row: { lineNumber: 4 } }],
    newRows: [{ lineNumber: 5 }],
    unreadableRows: [{ lineNumber: 7 }],
    skippedRows: [
      { lineNumber: 1, reason: 'heading' },
      { lineNumber: 6, reason: 'dayOff' },
      { lineNumber: 8, reason: 'total' },
    ],
  });
});
