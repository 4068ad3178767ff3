import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { openJobForm, RATE_LABEL } from '@test/actions/jobForm';
import { buildShift } from '@test/builders/shifts';
import { readStoredJob } from '@test/storedRecords';
import { fireEvent, screen } from '@testing-library/react-native';

import { StorageError } from '@/core/storage/storageErrors';

const FIRST_RATE = { effectiveFrom: '2027-01-01', baseRateCents: 2000 };
const RAISED_RATE = { effectiveFrom: '2027-03-10', baseRateCents: 2200 };
const SERVER_RATE = { ...FIRST_RATE, role: 'Server' };
const BAR_RATE = { ...FIRST_RATE, role: 'Bar', baseRateCents: 2500 };

async function saveJob(services) {
  await pressControl('Save job');
  return readStoredJob(services);
}

async function enterLastText(label, text) {
  const input = screen.getAllByLabelText(label).at(-1);
  await flushUpdates(() => void fireEvent.changeText(input, text));
}

describe('roles', () => {
  it('adds a role with its own rate', async () => {
    const services = await openJobForm({ rates: [FIRST_RATE] });

    await pressControl(/^Roles and rates/);
    await pressControl('Add a role');
    await enterLastText('Role name', 'Bar');
    await enterLastText(RATE_LABEL, '25');

    expect((await saveJob(services)).roles).toMatchObject([
      { id: 'main' },
      { name: 'Bar', rates: [{ baseRateCents: 2500 }] },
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

    expect((await saveJob(services)).roles.map((role) => role.name)).toEqual([undefined, 'Bar']);
  });

  it('archives the rate of a removed role that has a shift', async () => {
    const shifts = [buildShift({ roleId: 'name:Server' })];
    const services = await openJobForm({ rates: [SERVER_RATE, BAR_RATE] }, { shifts });

    await pressControl('Remove: Server');

    expect((await saveJob(services)).roles.map((role) => role.archived)).toEqual([true, false]);
  });

  it('restores a removed role', async () => {
    const services = await openJobForm({ rates: [SERVER_RATE, { ...BAR_RATE, archived: true }] });

    await pressControl(/^Roles and rates/);
    await pressControl('Restore');

    expect((await saveJob(services)).roles.map((role) => role.archived)).toEqual([false, false]);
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

  expect((await saveJob(services)).terms[0]).toMatchObject({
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
  await pressControl(/^Holiday(s| dates),/);
  await pickDateOrTime(/^Add a/, '2027-07-04');
  await pressControl('Close');

  expect(await saveJob(services)).toMatchObject({
    terms: [{ holidayDifferential: { kind: 'pct', percent: 50, startMinute: 0, endMinute: 0 } }],
    holidays: ['2027-07-04'],
  });
});

it('stores the rounding and the automatic meal break', async () => {
  const services = await openJobForm();

  await pressControl(/^Time clock and meals/);
  await pressControl('15 min');
  await pressControl('Down');
  await pressControl(/^Automatic meal break/);

  expect((await saveJob(services)).terms[0]).toMatchObject({
    roundingMinutes: 15,
    roundingMode: 'down',
    autoMealBreak: { minutes: 30, afterMinutes: 360 },
  });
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
  jest.spyOn(storage, 'setItem').mockRejectedValue(new StorageError());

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
