import { pressControl, pressControlTwice } from '@test/actions/controls';
import { pickFile, pressAndAwaitPreview, renderPreview } from '@test/actions/importScreen';
import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildRunningShift, buildTimedShift } from '@test/builders/shifts';
import { readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

describe("an employer's export that ends three shifts at 21:56 instead of 23:00", () => {
  const DATES = ['2026-03-13', '2026-03-14', '2026-03-15'];
  const TEXT = ['Date,In,Out', ...DATES.map((date) => `${date},17:00,21:56`)].join('\n');
  const shifts = DATES.map((date) => buildTimedShift(date, '17:00-23:00'));

  async function listHistoryLengths(services) {
    return (await readStoredShifts(services)).map(({ history }) => history.length);
  }

  it('totals the difference, and keeps the stored shifts by default', async () => {
    await renderPreview(TEXT, { shifts });

    expect(screen.getByText('The file has 3 h 12 min less than your log.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Done')).toBeEnabled();
  });

  it('shows both ends side by side', async () => {
    await renderPreview(TEXT, { shifts });

    await pressControl('Compare one by one');

    expect(screen.getAllByLabelText(/^End, Your log 11:00\sPM, The file 9:56\sPM$/)).toHaveLength(
      3,
    );
  });

  it('labels each value on its own line with large text', async () => {
    const window = Dimensions.get('window');
    const getDimensions = jest.spyOn(Dimensions, 'get');
    getDimensions.mockReturnValue({ ...window, width: 390, fontScale: 2 });
    await renderPreview(TEXT, { shifts });

    await pressControl('Compare one by one');
    getDimensions.mockRestore();

    expect(screen.getAllByText(/^The file\s·\s9:56\sPM$/)).toHaveLength(3);
  });

  it("uses the file's for all at once", async () => {
    const services = await renderPreview(TEXT, { shifts });

    await pressAndAwaitPreview('Use the file’s for all');
    await pressControl('Update 3 shifts');

    expect(await listHistoryLengths(services)).toEqual([1, 1, 1]);
  });

  it("uses the file's for a single conflict", async () => {
    const services = await renderPreview(TEXT, { shifts: shifts.slice(0, 1) });

    await pressAndAwaitPreview('Use the file’s');
    await pressControl('Import 2, update 1');

    expect(await listHistoryLengths(services)).toEqual([1, 0, 0]);
  });

  it('restores the stored ends when Undo is tapped twice quickly', async () => {
    const services = await renderPreview(TEXT, { shifts });
    await pressAndAwaitPreview('Use the file’s for all');
    await pressControl('Update 3 shifts');

    await pressControl('Undo this import');
    await pressControlTwice('Undo');

    expect(await readStoredShifts(services)).toMatchObject(
      shifts.map(({ time }) => ({ time: { endMs: time.endMs } })),
    );
  });
});

it('finds a row the same once it has been added as another shift', async () => {
  const text = 'Date,Hours\n2026-03-13,6';
  const services = await renderPreview(text, { shifts: [buildHoursShift('2026-03-13')] });
  await pressAndAwaitPreview('Add as another shift');
  await pressControl('Import 1 shift');

  await pickFile(services, text);

  expect(screen.getByText('1 shift you already have')).toBeOnTheScreen();
});

it('keeps a shift whole when the file splits it and the free tier has locked its job', async () => {
  await renderPreview(
    'Date,Job,In,Out\n2026-03-13,Pizza,17:00,20:00\n2026-03-13,Pizza,20:30,23:00',
    {
      jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Pizza' })],
      shifts: [buildTimedShift('2026-03-13', '17:00-23:00', { jobId: 'job-2' })],
    },
  );

  await pressAndAwaitPreview('Use the file’s');

  expect(screen.getByText(/need Shiftjar Pro. Yours is kept.$/)).toBeOnTheScreen();
});

it.each(['', '30'])(
  'leaves out a row with the break %j that overlaps the running shift',
  async (breakText) => {
    const runningShift = buildRunningShift({ start: '2027-03-18 17:00' });
    await renderPreview(`Date,In,Out,Break\n2027-03-18,17:05,23:00,${breakText}`, { runningShift });

    await pressControl('1 line can’t be imported');

    expect(screen.getByText('Its times overlap the shift you’re clocked in to.')).toBeOnTheScreen();
  },
);
