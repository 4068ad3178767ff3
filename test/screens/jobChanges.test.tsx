import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { openJobForm, RATE_LABEL } from '@test/actions/jobForm';
import { selectRegion } from '@test/actions/onboarding';
import { buildDatedShift } from '@test/builders/shifts';
import { readStoredJob } from '@test/storedRecords';
import { fireEvent, screen } from '@testing-library/react-native';

import * as payEffect from '@/features/jobForm/application/payEffect';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';

const FIRST_RATE = { baseRateCents: 1500 };
const DECEMBER_RAISE = { effectiveFrom: '2026-12-30', baseRateCents: 1800 };
const SCHEDULED_RAISE = { effectiveFrom: '2027-02-01', baseRateCents: 2100 };

/** Today is Thursday, January 7, and the job has one 8-hour shift, on Tuesday, December 29. */
function openForm(jobFields) {
  const options = { now: '2027-01-07 12:00', shifts: [buildDatedShift('2026-12-29')] };
  return openJobForm({ rates: [FIRST_RATE], ...jobFields }, options);
}

async function saveFrom(date) {
  await pressControl('Save job');
  await pressControl(/^On a date/);
  await pickDateOrTime(/^First day it applies/, date);
}

async function readRates(services) {
  return (await readStoredJob(services)).roles[0].rates;
}

describe('saving an edit', () => {
  it('says by how much a backdated raise changes past pay', async () => {
    await openForm();
    await enterText(RATE_LABEL, '18');
    await saveFrom('2026-12-01');
    expect(screen.getByText('Pay for your past shifts goes up by $24.00.')).toBeOnTheScreen();
  });

  it('saves nothing while the effect on past pay is being calculated', async () => {
    const services = await openForm();
    await enterText(RATE_LABEL, '18');
    await pressControl('Save job');
    fireEvent.press(screen.getByLabelText(/^I’m fixing a mistake/));
    await flushUpdates(() => fireEvent.press(screen.getByLabelText('Continue')));
    expect(await readRates(services)).toEqual([FIRST_RATE]);
  });

  it('says so when the effect on past pay cannot be calculated', async () => {
    await openForm();
    jest
      .spyOn(payEffect, 'calculatePayEffectCents')
      .mockRejectedValueOnce(new Error('read failed'));
    await enterText(RATE_LABEL, '18');
    await pressControl('Save job');
    expect(screen.getByText(/^Your past shifts couldn’t be checked/)).toBeOnTheScreen();
  });

  it('replaces only the current rate when it was a mistake', async () => {
    const services = await openForm({ rates: [FIRST_RATE, DECEMBER_RAISE] });
    await enterText(RATE_LABEL, '19');
    await pressControl('Save job');
    await pressControl(/^I’m fixing a mistake/);
    await pressControl('Continue');
    expect(await readRates(services)).toEqual([
      FIRST_RATE,
      { ...DECEMBER_RAISE, baseRateCents: 1900 },
    ]);
  });

  it('keeps the later raise when a forgotten one is entered', async () => {
    const services = await openForm({ rates: [FIRST_RATE, DECEMBER_RAISE] });
    await enterText(RATE_LABEL, '16');
    await saveFrom('2026-11-01');
    await pressControl('Continue');
    expect(await readRates(services)).toEqual([
      FIRST_RATE,
      { effectiveFrom: '2026-11-01', baseRateCents: 1600 },
      DECEMBER_RAISE,
    ]);
  });

  it('says that the later raise ends a forgotten one', async () => {
    await openForm({ rates: [FIRST_RATE, DECEMBER_RAISE] });
    await enterText(RATE_LABEL, '16');
    await saveFrom('2026-11-01');
    expect(screen.getByText(/From Nov 1, 2026 · Until Dec 29, 2026/)).toBeOnTheScreen();
  });

  it('asks about a rate that is below the minimum of a region that starts next week', async () => {
    await openForm({ rates: [{ baseRateCents: 213 }] });
    await selectRegion('Montana');
    await saveFrom('2027-01-07');
    await pressControl('Continue');
    expect(await screen.findByText(/\$2.13\/h is below the/)).toBeOnTheScreen();
  });

  it.each([
    ['Yes, keep it', [1500, 2300, 2100]],
    ['No, remove it', [1500, 2300]],
  ])('waits for an answer about a scheduled raise: %s', async (answer, expected) => {
    const services = await openForm({ rates: [FIRST_RATE, SCHEDULED_RAISE] });
    await enterText(RATE_LABEL, '23');
    await pressControl('Save job');
    expect(screen.getByLabelText('Continue')).toBeDisabled();
    await pressControl(answer);
    await pressControl('Continue');
    expect((await readRates(services)).map((rate) => rate.baseRateCents)).toEqual(expected);
  });

  it('starts casual loading with a workweek, and not in the past', async () => {
    const services = await openForm({
      ruleSetId: 'au-hospitality',
      currency: 'AUD',
      rates: [{ baseRateCents: 3000 }],
    });
    await pressControl(/^I’m a casual/);
    await saveFrom('2027-01-07');
    await pressControl('Continue');
    expect((await readStoredJob(services)).terms).toMatchObject([
      { options: [] },
      { effectiveFrom: '2027-01-10', optionChanges: { casual: true } },
    ]);
  });

  it('starts biweekly pay on its first day, with no shortened period', async () => {
    const services = await openForm();
    await pressControl(/^Pay period,/);
    await pressControl('Every 2 weeks');
    await pickDateOrTime(/^First day of a pay period/, '2027-01-10');
    await pressControl('Save job');
    await pressControl(/^On a date/);
    await pressControl('Continue');
    const job = await readStoredJob(services);
    expect(['2027-01-07', '2027-01-10'].map((date) => getPayPeriod(job, date))).toEqual([
      { start: '2027-01-03', end: '2027-01-09' },
      { start: '2027-01-10', end: '2027-01-23' },
    ]);
  });

  it('says by how much a past holiday changes past pay', async () => {
    const holidayDifferential = { kind: 'flat', amountCents: 200, startMinute: 0, endMinute: 0 };
    await openForm({ holidayDifferential });
    await pressControl(/^Extra pay/);
    await pressControl(/^Holiday dates/);
    await pickDateOrTime('Add a holiday', '2026-12-29');
    await pressControl('Done');
    await pressControl('Save job');
    expect(screen.getByText('Pay for your past shifts goes up by $16.00.')).toBeOnTheScreen();
  });

  it('says by how much a lower minimum changes past pay', async () => {
    await openForm({ tipped: false });
    await enterText('Hourly rate', '5');
    await saveFrom('2026-12-01');
    await pressControl('Continue');
    await pressControl(/^Yes, Because/);
    expect(screen.getByText('Pay for your past shifts goes down by $80.00.')).toBeOnTheScreen();
  });

  it('says that nothing is converted before the currency changes', async () => {
    const services = await openForm();
    await selectRegion('South Africa');
    await pressControl('Save job');
    expect(screen.getByText(/will show in ZAR, with no conversion/)).toBeOnTheScreen();
    expect((await readStoredJob(services)).currency).toBe('USD');
  });
});

describe('a typed city minimum', () => {
  async function typeMinimum(jobFields) {
    const services = await openForm({ ruleSetId: 'us-tx', ...jobFields });
    await pressControl(/^Roles and rates/);
    await enterText('Minimum wage', '12');
    return services;
  }

  async function saveAndReadMinimumCents(services) {
    await saveFrom('2027-01-07');
    await pressControl('Continue');
    return getMinimum(await readStoredJob(services), '2027-03-01').minWageCents;
  }

  it('outlasts a scheduled raise', async () => {
    const services = await typeMinimum({ rates: [FIRST_RATE, SCHEDULED_RAISE] });
    expect(await saveAndReadMinimumCents(services)).toBe(1200);
  });

  it('stays after picking another region and going back', async () => {
    const services = await typeMinimum();
    await selectRegion('Utah');
    await selectRegion('Texas');
    expect(await saveAndReadMinimumCents(services)).toBe(1200);
  });
});

describe('the Changes list', () => {
  async function openChange(rates, label) {
    const services = await openForm({ rates });
    await pressControl(/^Changes,/);
    await pressControl(label);
    return services;
  }

  it('moves a raise to an earlier day', async () => {
    const services = await openChange([FIRST_RATE, DECEMBER_RAISE], /From Dec 30, 2026/);
    await pickDateOrTime(/^First day it applies/, '2026-12-28');
    await pressControl('Save');
    expect(await readRates(services)).toEqual([
      FIRST_RATE,
      { ...DECEMBER_RAISE, effectiveFrom: '2026-12-28' },
    ]);
  });

  it('edits the first rate and leaves the raise', async () => {
    const services = await openChange([FIRST_RATE, DECEMBER_RAISE], /From the start/);
    await pressControl('Edit');
    await enterText(RATE_LABEL, '14');
    await pressControl('Save job');
    await pressControl('Continue');
    expect(await readRates(services)).toEqual([{ baseRateCents: 1400 }, DECEMBER_RAISE]);
  });

  it('removes a raise', async () => {
    const services = await openChange([FIRST_RATE, DECEMBER_RAISE], /From Dec 30, 2026/);
    await pressControl('Remove');
    await pressControl('Remove');
    expect(await readRates(services)).toEqual([FIRST_RATE]);
  });

  it('asks before a future rate prices the whole history', async () => {
    await openChange([FIRST_RATE, SCHEDULED_RAISE], /From the start/);
    await pressControl('Remove');
    expect(screen.getByText(/\$21.00\/h” then applies from the start/)).toBeOnTheScreen();
    expect(screen.getByText('Pay for your past shifts goes up by $48.00.')).toBeOnTheScreen();
  });
});
