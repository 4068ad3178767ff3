import { flushUpdates, pressControl } from '@test/actions/controls';
import { addShift } from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildRunningShift } from '@test/builders/shifts';
import { openScreen, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const TWO_JOBS = [buildJob(), buildJob({ id: 'job-2', name: 'Luna Café' })];
const SHIFTS = [
  buildHoursShift('2027-03-15', { cashTipsCents: 47200 }),
  buildHoursShift('2027-03-16', { jobId: 'job-2', cashTipsCents: 30500 }),
];

describe('this week', () => {
  it('adds all jobs in one currency', async () => {
    await renderApp({ jobs: TWO_JOBS, shifts: SHIFTS });

    expect(
      screen.getByLabelText('This week · All jobs, $977.00, 10 h, $97.70/h'),
    ).toBeOnTheScreen();
  });

  it('leaves out a job in another currency', async () => {
    await renderApp({
      jobs: [buildJob(), buildJob({ id: 'job-2', currency: 'MXN' })],
      shifts: SHIFTS,
    });

    expect(screen.getByLabelText(/^This week · USD, \$572.00/)).toBeOnTheScreen();
  });

  it('opens the week in Stats', async () => {
    await openScreen(/^This week/, { jobs: TWO_JOBS, shifts: SHIFTS });

    expect(screen.getByLabelText('This week, $977, 2 shifts')).toBeOnTheScreen();
  });
});

describe('the next paycheck', () => {
  const shifts = [buildHoursShift('2027-03-08')];

  it('opens its period in Pay', async () => {
    await openScreen('Payday today, Check your stub, about $100', { shifts });

    expect(screen.getByText(/^Mar 7 – 13/)).toBeOnTheScreen();
  });

  it('is absent on the free tier', async () => {
    await renderApp({ shifts, tier: 'free' });

    expect(screen.queryByText(/^Payday/)).toBeNull();
  });
});

it('lists a recent shift of another job', async () => {
  await renderApp({ jobs: TWO_JOBS, shifts: SHIFTS });

  expect(screen.getByLabelText(/^Tue, Mar 16, Luna Café/)).toBeOnTheScreen();
});

it('shows a second notice only after the first is answered', async () => {
  const services = await renderApp({
    jobs: TWO_JOBS,
    tier: 'free',
    now: '2027-03-19 23:00',
    runningShift: buildRunningShift(),
  });
  await flushUpdates(() => services.shiftActivity.lockScreen.tapEnd());
  expect(screen.queryByLabelText(/^Keep/)).toBeNull();

  await pressControl('No tips');

  expect(screen.getByLabelText(/^Keep/)).toBeOnTheScreen();
});

it('says what a saved shift made, and how it compares with its weekday', async () => {
  const shifts = ['2027-02-25', '2027-03-04', '2027-03-11'].map((date) =>
    buildHoursShift(date, { cashTipsCents: 10000 }),
  );
  await renderApp({ shifts });

  await addShift({ date: '2027-03-18', hours: '5', cashTips: '136' });

  expect(screen.getByText('Saved: $236.00 at $47.20/h')).toBeOnTheScreen();
  expect(screen.getByText('18% above your usual Thursday')).toBeOnTheScreen();
});

describe('the centre button while a shift runs', () => {
  const options = { now: '2027-03-19 19:00', runningShift: buildRunningShift() };

  it('offers a tip first', async () => {
    await openScreen('Add a tip or a shift', options);

    expect(screen.getByLabelText('Cash or app')).toBeOnTheScreen();
  });

  it('also leads to a past shift', async () => {
    await openScreen('Add a tip or a shift', options);

    await pressControl('Add a past shift or other pay');

    expect(screen.getByLabelText('Save shift')).toBeOnTheScreen();
  });
});
