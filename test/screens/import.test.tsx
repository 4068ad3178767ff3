import { screen } from '@testing-library/react-native';

import { flushUpdates, pressControl, pressControlTwice } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildHoursShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { openScreen } from '@test/renderApp';
import { readStoredShifts } from '@test/storedRecords';

const TWO_SHIFTS = 'Date,Hours,Tips\n2026-03-13,6.5,142.50\n2026-04-14,7.25,210';

async function openImport(options) {
  const services = await openScreen('Settings', { tier: 'free', ...options });
  await pressControl(/^Import shifts/);
  return services;
}

/** The preview starts in an effect, after the press has been flushed. */
async function pressAndAwaitPreview(label) {
  await pressControl(label);
  await flushUpdates();
}

async function pickFile(services, content) {
  services.files.setNextPickedFile('tips.csv', new Uint8Array(Buffer.from(content)));
  await pressAndAwaitPreview('Choose a CSV file');
}

async function renderPreview(content, options = {}) {
  const services = await openImport(options);
  await pickFile(services, content);
  return services;
}

it('previews 2 shifts with their dates, 13 h 45 min and 352.50 in tips', async () => {
  await renderPreview(TWO_SHIFTS);

  for (const text of ['2 shifts', 'Mar 13 – Apr 14, 2026', '13 h 45 min', '$352.50']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('says that a single tips column counts as card tips', async () => {
  await renderPreview(TWO_SHIFTS);

  expect(screen.getByText(/^These tips count as card tips/)).toBeOnTheScreen();
});

it('stores nothing during the preview', async () => {
  const services = await renderPreview(TWO_SHIFTS);

  expect(await readStoredShifts(services)).toEqual([]);
});

it('names the line, the column and the text of an unreadable cell', async () => {
  await renderPreview(`${TWO_SHIFTS}\n2026-04-15,6,lots`);

  expect(screen.getByText('Line 4 · Total tips')).toBeOnTheScreen();
  expect(screen.getByText('“lots” isn’t an amount like 12.50.')).toBeOnTheScreen();
});

it('stores each shift once when Import is tapped twice quickly', async () => {
  const services = await renderPreview(TWO_SHIFTS);

  await pressControlTwice('Import 2 shifts');

  expect(await readStoredShifts(services)).toHaveLength(2);
});

it('offers nothing to import when the same file is picked again', async () => {
  const services = await renderPreview(TWO_SHIFTS);
  await pressControl('Import 2 shifts');

  await pickFile(services, TWO_SHIFTS);

  expect(screen.getByText('2 shifts are already in Shiftjar and are skipped.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Import')).toBeDisabled();
});

it('undoes an import from before the launch', async () => {
  const services = await openImport({
    shifts: [buildHoursShift('2026-03-13', { importId: 'import-1' })],
    lastImport: {
      id: 'import-1',
      fileName: 'tips.csv',
      importedAtMs: parseInstant('2027-03-18 12:00'),
    },
  });

  await pressControl('Undo this import');
  await pressControl('Remove');

  expect(await readStoredShifts(services)).toEqual([]);
});

it('imports 03/04/2026 as April 3 once the user says so', async () => {
  const services = await renderPreview('Date,Hours\n03/04/2026,6');
  expect(screen.getByLabelText('Import')).toBeDisabled();

  await pressAndAwaitPreview('Fri, Apr 3, 2026');
  await pressControl('Import 1 shift');

  expect(await readStoredShifts(services)).toMatchObject([{ date: '2026-04-03' }]);
});

it('reads the date from the column that the user picks', async () => {
  await renderPreview(TWO_SHIFTS.replace('Date', 'When'));
  expect(screen.getByText('Which column has the date?')).toBeOnTheScreen();

  await pressControl('When, Don’t import');
  await pressAndAwaitPreview('Date');

  expect(screen.getByLabelText('Import 2 shifts')).toBeEnabled();
});

it('imports into the job that the user picks', async () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2', name: 'Café Luna' })];
  const services = await renderPreview(TWO_SHIFTS, { jobs, tier: 'pro' });

  await pressControl('Import into, Harbor Grill');
  await pressAndAwaitPreview('Café Luna');
  await pressControl('Import 2 shifts');

  expect(await readStoredShifts(services)).toMatchObject([{ jobId: 'job-2' }, { jobId: 'job-2' }]);
});

it('keeps shifts out of a job that the free tier has locked', async () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2', name: 'Pizza' })];

  await renderPreview('Date,Job,Hours\n2026-03-13,Pizza,6', { jobs });

  expect(screen.getByLabelText('Import “Pizza” into, Harbor Grill')).toBeOnTheScreen();
});

it('lists the fourth unreadable row after Show all', async () => {
  await renderPreview(`Date,Hours\n${'2026-03-13,long\n'.repeat(4)}`);

  await pressControl('Show all');

  expect(screen.getByText('Line 5 · Hours')).toBeOnTheScreen();
});

it('opens the imported shifts in the Shifts tab', async () => {
  await renderPreview(TWO_SHIFTS);
  await pressControl('Import 2 shifts');

  await pressControl('See my shifts');

  expect(screen.getByText('Apr 12 – Apr 18, 2026')).toBeOnTheScreen();
});

it('says how to save a workbook as CSV', async () => {
  await renderPreview([0x50, 0x4b, 3, 4, 0xff]);

  expect(screen.getByText(/In Excel, use Save As and pick “CSV UTF-8”/)).toBeOnTheScreen();
});

it('returns to the start when a preview in progress is cancelled', async () => {
  const services = await openImport();
  services.files.setNextPickedFile('tips.csv', new TextEncoder().encode(TWO_SHIFTS));
  await pressControl('Choose a CSV file');
  expect(screen.getByLabelText('Checking each row…')).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(screen.getByLabelText('Choose a CSV file')).toBeOnTheScreen();
});
