import { enterText, pressControl } from '@test/actions/controls';
import { addShift } from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { renderApp, restartApp } from '@test/renderApp';
import { readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

it('sales of 500 at 3% suggest a tip-out of 15.00, and an override of 12 is saved', async () => {
  const tipOutRules = [{ id: 'bar', name: 'Bar', kind: 'pctSales', percent: 3 }];
  const services = await renderApp({ jobs: [buildJob({ tipOutRules })] });
  await pressControl('Add a shift');

  await enterText('Sales', '500');
  expect(screen.getByLabelText('Tip-out')).toHaveDisplayValue('15.00');

  await enterText('Tip-out', '12');
  await pressControl('Save shift');
  expect(await readStoredShifts(services)).toMatchObject([
    { salesCents: 50000, tipOutCents: 1200, tipOutOverridden: true },
  ]);
});

it('editing cash tips from 40 to 55 shows 40 → 55 in the history with a timestamp', async () => {
  const services = await renderApp({ now: '2027-03-19 18:00' });
  await addShift({ date: '2027-03-15', start: '11:00', end: '19:00', cashTips: '40' });
  await restartApp(services, () => services.clock.setNow('2027-03-20 09:30'));

  await pressControl(/^Mon, Mar 15/);
  await enterText('Cash tips', '55');
  await pressControl('Save shift');

  await pressControl(/^Mon, Mar 15/);
  await pressControl('History');
  expect(screen.getByText('$40.00 → $55.00')).toBeOnTheScreen();
  expect(screen.getByText('Mar 20, 2027, 9:30 AM')).toBeOnTheScreen();
});
