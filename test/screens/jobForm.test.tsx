import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { selectRegion } from '@test/actions/onboarding';
import { buildJob } from '@test/builders/jobs';
import { buildShift } from '@test/builders/shifts';
import { renderApp } from '@test/renderApp';
import { readStoredJob } from '@test/storedRecords';
import { fireEvent, screen } from '@testing-library/react-native';

const RATE_LABEL = 'Hourly rate, before tips';
const FIRST_RATE = { effectiveFrom: '2027-01-01', baseRateCents: 2000 };
const RAISED_RATE = { effectiveFrom: '2027-03-10', baseRateCents: 2200 };
const SERVER_RATE = { ...FIRST_RATE, role: 'Server' };
const BAR_RATE = { ...FIRST_RATE, role: 'Bar', baseRateCents: 2500 };

async function openJobForm(jobFields = {}, options = {}) {
  const services = await renderApp({ jobs: [buildJob(jobFields)], ...options });
  await pressControl('Jobs');
  await pressControl('Edit, Harbor Grill');
  return services;
}

async function saveJob(services) {
  await pressControl('Save job');
  return readStoredJob(services);
}

async function enterLastText(label, text) {
  const input = screen.getAllByLabelText(label).at(-1);
  await flushUpdates(() => void fireEvent.changeText(input, text));
}

describe('rates', () => {
  it('adds a raise from the picked date and keeps the earlier rate', async () => {
    const services = await openJobForm({ rates: [FIRST_RATE] });

    await enterText(RATE_LABEL, '22');
    await pressControl('Save job');
    await pickDateOrTime(/^First day it applies/, '2027-03-10');
    await pressControl('Continue');

    expect((await readStoredJob(services)).rates).toEqual([FIRST_RATE, RAISED_RATE]);
  });

  it('replaces a rate that was a mistake', async () => {
    const services = await openJobForm({ rates: [FIRST_RATE] });

    await enterText(RATE_LABEL, '22');
    await pressControl('Save job');
    await pressControl(/^I’m fixing a mistake/);
    await pressControl('Continue');

    expect((await readStoredJob(services)).rates).toEqual([{ ...FIRST_RATE, baseRateCents: 2200 }]);
  });

  it('adds an earlier rate', async () => {
    const services = await openJobForm({ rates: [RAISED_RATE] });

    await pressControl(/^Roles and rates/);
    await pressControl('Add an earlier rate');
    await enterText('Earlier rate', '20');
    await pickDateOrTime(/^Earlier rate, From/, '2027-01-01');

    expect((await saveJob(services)).rates).toEqual([FIRST_RATE, RAISED_RATE]);
  });

  it('stores a city minimum from today', async () => {
    const services = await openJobForm({ rates: [FIRST_RATE] });

    await pressControl(/^Roles and rates/);
    await enterText('Minimum wage', '15');
    await pressControl('Save job');
    await pressControl('Continue');

    expect((await readStoredJob(services)).rates).toEqual([
      FIRST_RATE,
      { effectiveFrom: '2027-03-19', baseRateCents: 2000, minWageCents: 1500 },
    ]);
  });

  it('returns to the earlier rate when a raise is removed', async () => {
    const services = await openJobForm({ rates: [FIRST_RATE, RAISED_RATE] });

    await pressControl(/^Roles and rates/);
    await pressControl('Remove: Current rate');

    expect(screen.getByLabelText(RATE_LABEL)).toHaveDisplayValue('20.00');
    expect((await saveJob(services)).rates).toEqual([FIRST_RATE]);
  });
});

describe('roles', () => {
  it('adds a role with its own rate', async () => {
    const services = await openJobForm({ rates: [FIRST_RATE] });

    await pressControl(/^Roles and rates/);
    await pressControl('Add a role');
    await enterLastText('Role name', 'Bar');
    await enterLastText(RATE_LABEL, '25');

    expect((await saveJob(services)).rates).toEqual([
      FIRST_RATE,
      { ...BAR_RATE, effectiveFrom: '2027-03-19' },
    ]);
  });

  it('keeps the second of two new roles when the first is removed', async () => {
    const services = await openJobForm({ rates: [FIRST_RATE] });
    await pressControl(/^Roles and rates/);
    await pressControl('Add a role');
    await pressControl('Add a role');
    await enterLastText('Role name', 'Bar');
    await enterLastText(RATE_LABEL, '25');

    await pressControl('Remove: New role');

    expect((await saveJob(services)).rates.map((rate) => rate.role)).toEqual([undefined, 'Bar']);
  });

  it('archives the rate of a removed role that has a shift', async () => {
    const shifts = [buildShift({ role: 'Server' })];
    const services = await openJobForm({ rates: [SERVER_RATE, BAR_RATE] }, { shifts });

    await pressControl('Remove: Server');

    expect((await saveJob(services)).rates).toEqual([{ ...SERVER_RATE, archived: true }, BAR_RATE]);
  });

  it('restores a removed role', async () => {
    const services = await openJobForm({ rates: [SERVER_RATE, { ...BAR_RATE, archived: true }] });

    await pressControl(/^Roles and rates/);
    await pressControl('Restore');

    expect((await saveJob(services)).rates).toEqual([SERVER_RATE, BAR_RATE]);
  });
});

describe('tip-outs', () => {
  it('adds 5% of drinks after the existing rule', async () => {
    const runnerRule = { id: 'runner', name: 'Runner', kind: 'fixed', amountCents: 1000 };
    const services = await openJobForm({ tipOutRules: [runnerRule] });

    await pressControl(/^Tip-outs and pool/);
    await pressControl(/^Add a tip-out/);
    await enterLastText('Who gets it', 'Bar');
    await enterText('Percentage', '5');
    await enterText('Of which sales', 'Drinks');

    expect((await saveJob(services)).tipOutRules).toMatchObject([
      runnerRule,
      { name: 'Bar', kind: 'pctSales', percent: 5, salesCategory: 'Drinks' },
    ]);
  });

  it('adds a rule on the free tier once the trial has started', async () => {
    await openJobForm({}, { tier: 'free' });

    await pressControl(/^Tip-outs and pool/);
    await pressControl(/^Add a tip-out/);
    await pressControl(/^Try 7 days/);

    expect(await screen.findByLabelText('Who gets it')).toBeOnTheScreen();
  });
});

it('stores the workweek, the workday and a rule option', async () => {
  const services = await openJobForm({ ruleSetId: 'us-ca' });

  await pressControl(/^Overtime,/);
  await pressControl('Wed');
  await pressControl(/^Compressed schedule/);
  await pressControl(/^The workday starts at a set time/);
  await pickDateOrTime(/^Workday starts at/, '04:00');

  expect(await saveJob(services)).toMatchObject({
    workweekStartDay: 3,
    workdayStartMinute: 240,
    options: ['compressedSchedule'],
  });
});

it('offers contract overtime and no rule option in the United Kingdom', async () => {
  await openJobForm({ ruleSetId: 'gb', currency: 'GBP' });

  await pressControl(/^Overtime,/);

  expect(screen.getByLabelText('My contract pays overtime')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Compressed schedule/)).toBeNull();
});

it('stores a 50% holiday differential with its date', async () => {
  const services = await openJobForm();

  await pressControl(/^Extra pay/);
  await pressControl('Holidays pay more');
  await pressControl('A percentage');
  await enterText('Extra on your rate', '50');
  await pickDateOrTime('Add a holiday', '2027-07-04');

  expect(await saveJob(services)).toMatchObject({
    holidayDifferential: { kind: 'pct', percent: 50, startMinute: 0, endMinute: 0 },
    holidays: ['2027-07-04'],
  });
});

it('stores the rounding and the automatic meal break', async () => {
  const services = await openJobForm();

  await pressControl(/^Time clock and meals/);
  await pressControl('15 min');
  await pressControl('Down');
  await pressControl(/^Automatic meal break/);

  expect(await saveJob(services)).toMatchObject({
    roundingMinutes: 15,
    roundingMode: 'down',
    autoMealBreak: { minutes: 30, afterMinutes: 360 },
  });
});

it('keeps the earlier meal deduction until the day before the picked date', async () => {
  const services = await openJobForm({ mealDeductionCents: 100 }, { shifts: [buildShift()] });

  await pressControl(/^Time clock and meals/);
  await enterText('Meal deduction per shift', '2');
  await pressControl('Save job');
  await pressControl(/^On a date/);
  await pressControl('Continue');

  expect((await readStoredJob(services)).earlierSettings).toMatchObject([
    { mealDeductionCents: 100, endDate: '2027-03-18' },
  ]);
});

it('warns that a region with another currency converts nothing', async () => {
  await openJobForm();

  await selectRegion('Mexico');

  expect(screen.getByText(/will show in MXN, with no conversion/)).toBeOnTheScreen();
});

it('clears a minimum override when the region changes', async () => {
  const rates = [{ ...FIRST_RATE, minWageCents: 213 }];
  const services = await openJobForm({ ruleSetId: 'us-ca', rates });
  await pressControl(/^Roles and rates/);

  await selectRegion('Texas');

  expect(await saveJob(services)).toEqual(buildJob({ ruleSetId: 'us-tx', rates: [FIRST_RATE] }));
});

it('opens a collapsed section that has an error', async () => {
  await openJobForm();
  await pressControl(/^Time clock and meals/);
  await enterText('Meal deduction per shift', '12,5,0');
  await pressControl(/^Time clock and meals/);

  await pressControl('Save job');

  expect(screen.getByText('Type an amount like 12.50.')).toBeOnTheScreen();
});

it('keeps the form and shows the reason when the write fails', async () => {
  const { storage } = await openJobForm();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await enterText('Job name', 'Harbor Bar');
  await pressControl('Save job');

  expect(screen.getByText(/your phone couldn’t store it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Harbor Bar');
});

it('asks before leaving a changed form', async () => {
  await openJobForm();

  await enterText('Job name', 'Harbor Bar');
  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('leaves without asking after sections were only opened', async () => {
  await openJobForm({ rates: [FIRST_RATE, RAISED_RATE] });
  const titles = ['Pay period,', 'Roles', 'Tip-outs', 'Overtime,', 'Extra pay', 'Time', 'More,'];
  for (const title of titles) await pressControl(new RegExp(`^${title}`));

  await pressControl('Back');

  expect(screen.getByLabelText('Add a job')).toBeOnTheScreen();
});
