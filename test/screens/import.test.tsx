import { pressControl, pressControlTwice } from '@test/actions/controls';
import {
  openImport,
  pickFile,
  pressAndAwaitPreview,
  renderPreview,
} from '@test/actions/importScreen';
import { buildJob } from '@test/builders/jobs';
import { buildHoursShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { buildWorkbook } from '@test/builders/workbook';
import { readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

const TWO_SHIFTS = 'Date,Hours,Tips\n2026-03-13,6.5,142.50\n2026-04-14,7.25,210';

it('previews 2 shifts with their dates, 13 h 45 min and 352.50 in tips', async () => {
  await renderPreview(TWO_SHIFTS);

  for (const text of ['2 shifts', 'Mar 13 – Apr 14, 2026', '13 h 45 min', '$352.50']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('says that a single tips column counts as card tips', async () => {
  await renderPreview(TWO_SHIFTS);

  expect(screen.getByText(/^Tips not marked as cash count as card tips/)).toBeOnTheScreen();
});

it('stores nothing during the preview', async () => {
  const services = await renderPreview(TWO_SHIFTS);

  expect(await readStoredShifts(services)).toEqual([]);
});

it('names the line, the column and the text of an unreadable cell', async () => {
  await renderPreview(`${TWO_SHIFTS}\n2026-04-15,6,lots`);

  await pressControl('1 line can’t be imported');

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

  expect(screen.getByText('2 shifts you already have')).toBeOnTheScreen();
  expect(screen.getByLabelText('Done')).toBeEnabled();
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
  await pressControl('Undo');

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

it('matches a job that the free tier has locked, and adds no shift to it', async () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2', name: 'Pizza' })];
  await renderPreview('Date,Job,Hours\n2026-03-13,Pizza,6', { jobs });

  await pressControl('1 line skipped');

  expect(screen.getByText('New shifts at this job need Shiftjar Pro.')).toBeOnTheScreen();
});

it('remembers the date column for the next file with the same headers', async () => {
  const services = await renderPreview('When,Hours\n2026-03-13,6');
  await pressControl('When, Don’t import');
  await pressAndAwaitPreview('Date');
  await pressControl('Import 1 shift');

  await pickFile(services, 'When,Hours\n2026-03-14,6\n2026-03-15,6');

  expect(screen.getByLabelText('Import 2 shifts')).toBeEnabled();
});

it('remembers the date column of a file that was only compared', async () => {
  const shifts = [buildHoursShift('2026-03-13')];
  const services = await renderPreview('When,Hours\n2026-03-13,4', { shifts });
  await pressControl('When, Don’t import');
  await pressAndAwaitPreview('Date');
  await pressControl('Done');

  await pickFile(services, 'When,Hours\n2026-03-14,6');

  expect(screen.getByLabelText('Import 1 shift')).toBeEnabled();
});

it('imports only the rows of the person that the user picks', async () => {
  const services = await renderPreview('Employee,Date,Hours\nSam,2026-03-13,6\nAlex,2026-03-14,6');

  await pressAndAwaitPreview('Alex');
  await pressControl('Import 1 shift');

  expect(await readStoredShifts(services)).toMatchObject([{ date: '2026-03-14' }]);
});

it('imports a duration of 330 as minutes once the user says so', async () => {
  const services = await renderPreview('date,duration\n2026-03-13,330');

  await pressAndAwaitPreview('Minutes');
  await pressControl('Import 1 shift');

  expect(await readStoredShifts(services)).toMatchObject([{ time: { workedMinutes: 330 } }]);
});

it('imports the sheet that the user picks', async () => {
  const buildRows = (date) => [
    ['Date', 'Hours'],
    [date, 6],
  ];
  const services = await renderPreview(
    buildWorkbook({ March: buildRows('2026-03-13'), April: buildRows('2026-04-14') }),
  );

  await pressAndAwaitPreview('April');
  await pressControl('Import 1 shift');

  expect(await readStoredShifts(services)).toMatchObject([{ date: '2026-04-14' }]);
});

it('opens the imported shifts in the Shifts tab', async () => {
  await renderPreview(TWO_SHIFTS);
  await pressControl('Import 2 shifts');

  await pressControl('See my shifts');

  expect(screen.getByText('Apr 12 – Apr 18, 2026')).toBeOnTheScreen();
});

it('suggests the workbook itself for a CSV that is not UTF-8', async () => {
  await renderPreview(Buffer.from('Date,Durée', 'latin1'));

  expect(screen.getByText(/Choose the workbook itself/)).toBeOnTheScreen();
});

it('returns to the start when a preview in progress is cancelled', async () => {
  const services = await openImport();
  services.files.setNextPickedFile('tips.csv', new TextEncoder().encode(TWO_SHIFTS));
  await pressControl('Choose a file');
  expect(screen.getByLabelText('Checking each row…')).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(screen.getByLabelText('Choose a file')).toBeOnTheScreen();
});
