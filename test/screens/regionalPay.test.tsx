import { pressControl } from '@test/actions/controls';
import { openPayTab } from '@test/actions/pay';
import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildTimedShift } from '@test/builders/shifts';
import { screen } from '@testing-library/react-native';

const TIPS = { cashTipsCents: 15000 };
const TIP_TERMS = { tipPaymentMethod: 'afterShift', tipOutSource: 'cash' };

it("owes a Chicago server paid Illinois's 9.00 another 158.40, once she names her city", async () => {
  await openPayTab({
    jobs: [buildJob({ ruleSetId: 'us-il', rateCents: 900, needsRegionReview: true, ...TIP_TERMS })],
    shifts: buildDailyShifts('2027-03-15', [8, 8, 8, 8, 8], TIPS),
  });

  await pressControl(/^Confirm your local rules, .*\$158\.40/);
  await pressControl(/^Chicago, /);
  await pressControl('Done');

  expect(screen.getByLabelText('Wages, $518.40')).toBeOnTheScreen();
});

it("pays a Florida server's overtime in October 2026 on the state's 15.00", async () => {
  await openPayTab({
    now: '2026-10-10 12:00',
    jobs: [buildJob({ ruleSetId: 'us-fl', rateCents: 1198, ...TIP_TERMS })],
    shifts: buildDailyShifts('2026-10-05', [9, 9, 9, 9, 9], TIPS),
  });

  expect(screen.getByLabelText('Wages, $576.60')).toBeOnTheScreen();
});

it('takes no tip credit from a Washington server in October 2026', async () => {
  await openPayTab({
    now: '2026-10-10 12:00',
    jobs: [buildJob({ ruleSetId: 'us-wa', rateCents: 500, ...TIP_TERMS })],
    shifts: buildDailyShifts('2026-10-05', [8, 8, 8, 8, 8], TIPS),
  });

  expect(screen.getByLabelText('Wages, $685.20')).toBeOnTheScreen();
});

it('pays an Australian A$300 more for Christmas Day, once she names her state', async () => {
  await openPayTab({
    now: '2026-12-26 12:00',
    jobs: [buildRegionJob('au-hospitality', { currency: 'AUD', rateCents: 3000 })],
    shifts: [buildTimedShift('2026-12-25', '09:00-17:00')],
  });

  await pressControl(/^Confirm your local rules, .*\$300\.00/);
  await pressControl('New South Wales');
  await pressControl('Done');

  expect(screen.getByLabelText(/^Wages, .*\$540\.00$/)).toBeOnTheScreen();
});

it("pays a Los Angeles bartender an hour for each day's denied meal break", async () => {
  await openPayTab({
    jobs: [buildRegionJob('us-ca', { variantId: 'los-angeles' })],
    shifts: buildDailyShifts('2027-03-15', [8, 8]),
  });

  await pressControl(/^Were you given your meal break\?, .*\$40\.00/);
  await pressControl('I wasn’t given it');

  expect(screen.getByLabelText('Wages, $360.00')).toBeOnTheScreen();
});

it('pays a waiter in Mexico the seventh day', async () => {
  await openPayTab({
    now: '2026-12-13 12:00',
    jobs: [buildRegionJob('mx', { currency: 'MXN', rateCents: 6000, periodAnchor: '2026-12-07' })],
    shifts: buildDailyShifts('2026-12-07', [8, 8, 8, 8, 8, 8]),
  });

  expect(screen.getByLabelText(/^Wages, .*\$3,360\.00$/)).toBeOnTheScreen();
});
