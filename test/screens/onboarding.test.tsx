import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { completeOnboarding, enterFirstJob, selectRegion } from '@test/actions/onboarding';
import { renderApp } from '@test/renderApp';
import { readStoredJob } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const renderNewInstall = () => renderApp({ jobs: [], tier: 'free', now: '2027-03-19 18:00' });

it('stores the first job with the currency of its region', async () => {
  const services = await renderNewInstall();

  await completeOnboarding({ rate: '2,13' });

  expect(await readStoredJob(services)).toMatchObject({
    name: 'Harbor Grill',
    terms: [{ ruleSetId: 'us-tx' }],
    currency: 'USD',
    roles: [{ rates: [{ baseRateCents: 213 }] }],
  });
});

it('continues in the chosen language', async () => {
  await renderNewInstall();

  await pressControl('Language, English');
  await pressControl('Español');
  await pressControl('Continuar');

  expect(screen.getByText('¿Dónde trabajas?')).toBeOnTheScreen();
});

it('stays on the job step while the name and the rate are empty', async () => {
  await renderNewInstall();

  await pressControl('Continue');
  await pressControl('Continue');

  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
});

it('returns to the filled-in job step on Android back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderNewInstall();
  await enterFirstJob();
  await pressControl('Continue');

  const [, handleBackPress] = addListener.mock.lastCall;
  await flushUpdates(handleBackPress);

  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Harbor Grill');
});

describe('biweekly periods from Monday March 1, paid on March 19', () => {
  async function enterSchedule() {
    const services = await renderNewInstall();
    await enterFirstJob();
    await pressControl('Continue');
    await pressControl('Every 2 weeks');
    await pickDateOrTime(/^First day of a pay period/, '2027-03-01');
    await pickDateOrTime(/^Payday for Mar 1 – 14/, '2027-03-19');
    return services;
  }

  it('spells out March 29 to April 11, paid on April 16', async () => {
    await enterSchedule();

    expect(screen.getByText('Mar 29 – Apr 11')).toBeOnTheScreen();
    expect(screen.getByText('Paid Fri, Apr 16')).toBeOnTheScreen();
  });

  it('stores a payday offset of 5 days and a Monday workweek', async () => {
    const services = await enterSchedule();

    await pressControl('Start tracking');

    expect(await readStoredJob(services)).toMatchObject({
      terms: [
        {
          paySchedule: { kind: 'biweekly', periodAnchor: '2027-03-01', paydayOffsetDays: 5 },
          workweekStartDay: 1,
        },
      ],
    });
  });
});

it('starts monthly periods on the 1st by default', async () => {
  const services = await renderNewInstall();
  await enterFirstJob();
  await pressControl('Continue');

  await pressControl('Monthly');
  await pressControl('Start tracking');

  expect((await readStoredJob(services)).terms[0].paySchedule.periodAnchor).toBe('2027-03-01');
});

it('shows the rule, its date and what is not counted for the tapped region', async () => {
  await renderNewInstall();
  await pressControl('Continue');
  await pressControl(/^City, state or country,/);

  await enterText('Search for a place', 'quebec');
  await pressControl('Québec, Canada');
  await pressControl('Details');

  expect(screen.getByText('Overtime after 40 hours a week, at 1.5 times.')).toBeOnTheScreen();
  expect(screen.getByText(/^Rules as of Jan 8, 2027/)).toBeOnTheScreen();
  expect(screen.getByText(/^Not counted: fixed salaries/)).toBeOnTheScreen();
});

it('lets a job outside the listed regions use any currency', async () => {
  const services = await renderNewInstall();
  await enterFirstJob({ region: 'Somewhere else' });

  await pressControl('Currency, USD');
  await enterText('Search by code, like EUR', 'chf');
  await pressControl(/^CHF,/);
  await pressControl('Continue');
  await pressControl('Start tracking');

  expect(await readStoredJob(services)).toMatchObject({
    terms: [{ ruleSetId: 'custom' }],
    currency: 'CHF',
  });
});

it.each([
  ['No', undefined],
  ['Yes', 1500],
])('answering %s for 15.00 in California stores minWageCents %s', async (answer, expected) => {
  const services = await renderNewInstall();
  await completeOnboarding({ rate: '15', region: 'California' });

  await pressControl(new RegExp(`^${answer},`));
  await pressControl('Save');

  expect((await readStoredJob(services)).minimums[0]?.minWageCents).toBe(expected);
});

it('requires a region on a US phone', async () => {
  await renderNewInstall();
  await pressControl('Continue');
  await pressControl('Continue');
  expect(screen.getByText('Choose where you work.')).toBeOnTheScreen();
});

it('asks whether a rate of 213 is right', async () => {
  const services = await renderNewInstall();
  await completeOnboarding({ rate: '213' });
  expect(screen.getByText('Is that right?')).toBeOnTheScreen();
  expect(await readStoredJob(services)).toBeUndefined();
});

it('keeps a chosen pay period when the country changes', async () => {
  const services = await renderNewInstall();
  await enterFirstJob();
  await pressControl('Continue');
  await pressControl('Every 2 weeks');
  await pressControl('Back');
  await selectRegion('Brazil');
  await pressControl('Continue');
  await pressControl('Start tracking');
  expect((await readStoredJob(services)).terms[0].paySchedule.kind).toBe('biweekly');
});

it('opens Import once the job is saved', async () => {
  await renderNewInstall();
  await enterFirstJob();
  await pressControl('Continue');
  await pressControl('Import my past shifts');
  await flushUpdates();
  expect(screen.getByRole('heading', { name: /^Import/ })).toBeOnTheScreen();
});

it.each([
  [
    'Twice a month',
    { 'Mar 1 – 15': '1', 'Mar 16 – 31': '15' },
    ['Thu, Apr 15', 'Sat, May 1', 'Sat, May 15'],
  ],
  [
    'Twice a month',
    { 'Mar 1 – 15': '15', 'Mar 16 – 31': '30' },
    ['Tue, Mar 30', 'Thu, Apr 15', 'Fri, Apr 30'],
  ],
  ['Monthly', { 'Mar 1 – 31': '28' }, ['Sun, Mar 28', 'Wed, Apr 28', 'Fri, May 28']],
])('pays %s on the days %j', async (kind, daysByPeriod, expected) => {
  await renderNewInstall();
  await enterFirstJob();
  await pressControl('Continue');
  await pressControl(kind);
  for (const [period, day] of Object.entries(daysByPeriod)) {
    await pressControl(new RegExp(`^Payday for ${period},`));
    await pressControl(day);
  }
  const paydays = screen
    .getAllByText(/^Paid /)
    .map((text) => text.props.children.replace(/\s/g, ' '));
  expect(paydays).toEqual(expected.map((date) => `Paid ${date}`));
});
