import { enterText, pressControl, pressControlTwice } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildRunningShift } from '@test/builders/shifts';
import { openScreen, renderApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

const SECOND_JOB = buildJob({ id: 'job-2', name: 'Corner Café' });

it('adds one job when Save is tapped twice quickly', async () => {
  const services = await openScreen('Jobs');
  await pressControl('Add a job');
  await enterText('Job name', 'Corner Café');
  await enterText('Hourly rate, before tips', '15');

  await pressControlTwice('Save job');

  const { jobs } = await readStoredRecords(services);
  expect(jobs.map((job) => job.name)).toEqual(['Harbor Grill', 'Corner Café']);
});

it('proposes the region of the latest job for a new one', async () => {
  await openScreen('Jobs', { jobs: [buildJob({ ruleSetId: 'us-ca' })] });

  await pressControl('Add a job');

  expect(screen.getByLabelText('City, state or country, California')).toBeOnTheScreen();
});

it('opens the job form after the trial starts on the paywall', async () => {
  await openScreen('Jobs', { tier: 'free' });

  await pressControl('Add a job');
  await pressControl(/^Try 7 days/);

  expect(await screen.findByLabelText('Job name')).toBeOnTheScreen();
});

it('lets the free tier add a job after archiving its only one', async () => {
  await openScreen('Jobs', { tier: 'free' });

  await pressControl('Archive, Harbor Grill');
  await pressControl('Archive job');
  await pressControl('Add a job');

  expect(screen.getByLabelText('Job name')).toBeOnTheScreen();
});

it('refuses to archive the job of the running shift', async () => {
  await openScreen('Jobs', { runningShift: buildRunningShift() });

  await pressControl('Archive, Harbor Grill');

  expect(screen.getByText(/End the shift first/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Archive job')).toBeNull();
});

it.each([
  ['pro', false],
  ['free', true],
])('on the %s tier, Restore leaves a second job with archived %s', async (tier, expected) => {
  const services = await openScreen('Jobs', {
    tier,
    jobs: [buildJob(), { ...SECOND_JOB, archived: true }],
  });

  await pressControl('Restore, Corner Café');

  expect((await readStoredRecords(services)).jobs[1].archived).toBe(expected);
});

it('starts a shift at the job that was in use when the paid tier lapsed', async () => {
  const jobs = [buildJob(), SECOND_JOB];
  const services = await renderApp({ tier: 'free', jobs, settings: { activeJobId: 'job-2' } });

  await pressControl('Start shift');

  expect((await readStoredRecords(services)).runningShift.jobId).toBe('job-2');
});

it('deletes a job that has no shifts', async () => {
  const services = await openScreen('Jobs', { jobs: [buildJob(), SECOND_JOB] });

  await pressControl('Delete, Corner Café');
  await pressControl('Delete job');

  expect((await readStoredRecords(services)).jobs.map((job) => job.id)).toEqual(['job-1']);
});
