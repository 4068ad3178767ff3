import { enterText, pressControl } from '@test/actions/controls';
import {
  fillShiftForm,
  openNewShift,
  openSavedShift,
  saveAndReadShift,
} from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildTipPool } from '@test/builders/shifts';
import { screen } from '@testing-library/react-native';

describe('typed money', () => {
  it('saves 12,50 and 1.234,56 and 1,234.56 with either separator', async () => {
    const services = await openNewShift();

    await fillShiftForm({ cashTips: '12,50', cardTips: '1.234,56', sales: '1,234.56' });

    expect(await saveAndReadShift(services)).toMatchObject({
      cashTipsCents: 1250,
      cardTipsCents: 123456,
      salesCents: 123456,
    });
  });

  it('shows an error for 12,5,0 and saves nothing', async () => {
    const services = await openNewShift();

    await enterText('Cash tips', '12,5,0');

    expect(await saveAndReadShift(services)).toBeUndefined();
    expect(screen.getByText('Type an amount like 12.50.')).toBeOnTheScreen();
  });
});

describe('tip-out', () => {
  const barRule = { id: 'bar', name: 'Bar', kind: 'pctSales', percent: 3 };
  const jobs = [buildJob({ tipOutRules: [barRule] })];
  const categoryJob = buildJob({
    tipOutRules: [
      { ...barRule, percent: 5, salesCategory: 'Drinks' },
      { id: 'busser', name: 'Busser', kind: 'pctSales', percent: 2, salesCategory: 'Food' },
      { id: 'runner', name: 'Runner', kind: 'pctSales', percent: 1 },
    ],
  });

  it("follows the other job's rules when the job changes", async () => {
    const tipOutRules = [{ ...barRule, salesCategory: 'Food' }];
    const services = await openNewShift({
      jobs: [categoryJob, buildJob({ id: 'job-2', name: 'Lantern', tipOutRules })],
    });
    await enterText('Sales: Drinks', '400');
    await enterText('Sales: Food', '800');

    await pressControl('Lantern');

    expect(screen.getByLabelText('Sales: Food')).toHaveDisplayValue('800');
    expect((await saveAndReadShift(services)).tipOutCents).toBe(2400);
  });

  it('keeps an override of 12 when sales change', async () => {
    await openNewShift({ jobs });
    await fillShiftForm({ sales: '500', tipOut: '12' });

    await enterText('Sales', '600');

    expect(screen.getByLabelText('Tip-out')).toHaveDisplayValue('12');
  });

  it('returns to the suggestion with one tap', async () => {
    const services = await openNewShift({ jobs });
    await fillShiftForm({ sales: '500', tipOut: '12' });

    await pressControl('Use suggested $15.00');

    expect(await saveAndReadShift(services)).toMatchObject({
      tipOutCents: 1500,
      tipOutOverridden: false,
    });
  });

  it('saves a plain amount on the free tier', async () => {
    const services = await openNewShift({ jobs, tier: 'free' });

    await fillShiftForm({ sales: '500', tipOut: '12' });

    expect(await saveAndReadShift(services)).toMatchObject({ tipOutCents: 1200, tipOutItems: [] });
  });

  it('applies a rule that is set up from the editor', async () => {
    await openNewShift();
    await enterText('Sales', '500');

    await pressControl('Set up tip-out rules');
    await pressControl(/^Add a tip-out/);
    await enterText('Percentage', '3');
    await pressControl('Save job');

    expect(screen.getByLabelText('Tip-out')).toHaveDisplayValue('15.00');
  });

  it('applies the rules to the typed sales once the trial starts', async () => {
    await openNewShift({ jobs, tier: 'free' });
    await enterText('Sales', '500');

    await pressControl(/^Use current tip-out rules/);
    await pressControl(/^Try 7 days/);

    expect(screen.getByLabelText('Tip-out')).toHaveDisplayValue('15.00');
  });
});

describe('tip pool', () => {
  const pool = buildTipPool();

  async function enterPool(teamHours) {
    await pressControl('Tip pool');
    await enterText('Pool total', '880');
    await enterText('Team’s hours', teamHours);
    await pressControl('Done');
  }

  it('nets 220 after collecting 300, pooling it and receiving 220', async () => {
    const services = await openSavedShift({ cashTipsCents: 30000 });

    await enterPool('32');

    expect(screen.getByLabelText('Net tips, $220.00')).toBeOnTheScreen();
    expect((await saveAndReadShift(services)).pool).toEqual(pool);
  });

  it('blocks a team total of 0 with a message', async () => {
    await openSavedShift();

    await enterPool('0');

    expect(screen.getByText('The team’s total must be more than 0.')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const services = await openSavedShift({ pool });

    await pressControl(/^Tip pool/);
    await pressControl('Remove tip pool');

    expect((await saveAndReadShift(services)).pool).toBeUndefined();
  });

  it('stays visible on the free tier, where it opens the paywall', async () => {
    await openSavedShift({ pool }, { tier: 'free' });

    await pressControl(/^Tip pool, \$220\.00 of \$880\.00/);

    expect(screen.getByLabelText(/^Try 7 days/)).toBeOnTheScreen();
  });
});

describe('optional fields', () => {
  it('hides them by default', async () => {
    await openNewShift();

    expect(
      screen.queryAllByLabelText(/^(Service charge|Distance driven|This was my rest day)/),
    ).toEqual([]);
  });

  it('saves those that the job and its rule set use', async () => {
    const job = buildJob({ tracksServiceCharge: true, distanceUnit: 'km', ruleSetId: 'ph' });
    const services = await openNewShift({ jobs: [job] });

    await enterText('Service charge', '25');
    await enterText('Distance driven', '42,5');
    await pressControl(/^This was my rest day/);

    expect(await saveAndReadShift(services)).toMatchObject({
      serviceChargeCents: 2500,
      distance: { value: 42.5, unit: 'km' },
      isRestDay: true,
    });
  });
});
