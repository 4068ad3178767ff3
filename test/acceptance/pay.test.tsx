import { pressControl } from '@test/actions/controls';
import { completeOnboarding } from '@test/actions/onboarding';
import { enterStub, openPayTab } from '@test/actions/pay';
import { addShift } from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';
import { renderApp, restartApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

it('a 10-hour California shift at 20 has 8 regular hours and 2 overtime hours at 30', async () => {
  await openPayTab({
    tier: 'free',
    jobs: [buildJob({ ruleSetId: 'us-ca', rateCents: 2000 })],
    shifts: buildDailyShifts('2027-03-15', [10]),
  });

  await pressControl(/^Try 7 days/);

  expect(screen.getByLabelText('Regular, 8 h × $20.00, $160.00')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Daily overtime · 2 h × $30.00, $20.00 × 1.5, $60.00'),
  ).toBeOnTheScreen();
});

it('five 9-hour shifts under federal rules have 40 regular and 5 overtime hours', async () => {
  await openPayTab({
    jobs: [buildJob({ ruleSetId: 'us' })],
    shifts: buildDailyShifts('2027-03-15', [9, 9, 9, 9, 9]),
  });

  expect(screen.getByLabelText(/^Regular/)).toHaveTextContent(/40 h × \$20\.00/);
  expect(screen.getByLabelText(/^Weekly overtime/)).toHaveTextContent(/5 h × \$30\.00/);
});

it('45 hours at 2.13 with no tips pay overtime on 7.25 and show the shortfall', async () => {
  const rates = [{ effectiveFrom: '2027-01-01', baseRateCents: 725, cashWageCents: 213 }];

  await openPayTab({
    jobs: [buildJob({ rates })],
    shifts: buildDailyShifts('2027-03-15', [9, 9, 9, 9, 9]),
  });

  expect(screen.getByText('$230.40 below minimum wage')).toBeOnTheScreen();
  for (const line of [
    'Regular · 40 h × $2.13, $7.25 − $5.12 tip credit, $85.20',
    'Weekly overtime · 5 h × $5.755, $7.25 × 1.5 − $5.12 tip credit, $28.78',
    'Minimum-wage top-up, $230.40',
    'Wages, $344.38',
  ]) {
    expect(screen.getByLabelText(line)).toBeOnTheScreen();
  }
});

it('a stub gross 10 below the estimate shows a difference of −10.00', async () => {
  await openPayTab({ shifts: buildDailyShifts('2027-03-15', [9, 9, 9, 9, 9]) });

  await enterStub({ gross: '940' });

  expect(screen.getByText('Stub $940.00 · expected $950.00')).toBeOnTheScreen();
  expect(screen.getByText('−$10.00')).toBeOnTheScreen();
});

// The US Department of Labor's example of overtime for a tipped employee.
it('shows 142.75 for 50 hours at 2.13 entered on a new install, also after a restart', async () => {
  const services = await renderApp({ jobs: [], tier: 'free', now: '2027-03-20 12:00' });
  await completeOnboarding({ rate: '2.13' });
  for (const day of [15, 16, 17, 18, 19]) {
    await addShift({ date: `2027-03-${day}`, start: '11:00', end: '21:00', cardTips: '150' });
  }

  await pressControl('Pay');
  await pressControl(/^Try 7 days/);
  expect(screen.getByLabelText('Wages, $142.75')).toBeOnTheScreen();

  await restartApp(services);
  await pressControl('Pay');
  expect(screen.getByLabelText('Wages, $142.75')).toBeOnTheScreen();
});
