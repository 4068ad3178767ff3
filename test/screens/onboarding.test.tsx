import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { completeOnboarding, enterFirstJob } from '@test/actions/onboarding';
import { renderApp } from '@test/renderApp';
import { readStoredJob } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const renderNewInstall = () => renderApp({ jobs: [], tier: 'free', now: '2027-03-19 18:00' });

it('stores the first job with the region and currency of the phone', async () => {
  const services = await renderNewInstall();

  await completeOnboarding({ rate: '2,13' });

  expect(await readStoredJob(services)).toMatchObject({
    name: 'Harbor Grill',
    ruleSetId: 'us',
    currency: 'USD',
    rates: [{ baseRateCents: 213 }],
  });
});

it('continues in the chosen language', async () => {
  await renderNewInstall();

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
      payPeriod: 'biweekly',
      periodAnchor: '2027-03-01',
      paydayOffsetDays: 5,
      workweekStartDay: 1,
    });
  });
});

it('starts monthly periods on the 1st by default', async () => {
  const services = await renderNewInstall();
  await enterFirstJob();
  await pressControl('Continue');

  await pressControl('Monthly');
  await pressControl('Start tracking');

  expect((await readStoredJob(services)).periodAnchor).toBe('2027-03-01');
});

it('shows the rule, its date and what is not counted for the tapped region', async () => {
  await renderNewInstall();
  await pressControl('Continue');
  await pressControl(/^Overtime rules,/);

  await enterText('Search states and countries', 'quebec');
  await pressControl('Québec, Canada');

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

  expect(await readStoredJob(services)).toMatchObject({ ruleSetId: 'custom', currency: 'CHF' });
});

it.each([
  ['No', undefined],
  ['Yes', 1500],
])('answering %s for 15.00 in California stores minWageCents %s', async (answer, expected) => {
  const services = await renderNewInstall();
  await completeOnboarding({ rate: '15', region: 'California' });

  await pressControl(new RegExp(`^${answer},`));
  await pressControl('Save');

  expect((await readStoredJob(services)).rates[0].minWageCents).toBe(expected);
});
