import { screen } from '@testing-library/react-native';

import { buildJob } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { readStoredRecords } from '@test/testServices';
import { enterText, pressControl } from '@test/userActions';

it('check 2: sales of 500 at 3% suggest a tip-out of 15.00, and an override of 12 is saved', async () => {
  const tipOutRules = [{ id: 'bar', name: 'Bar', kind: 'pctSales', percent: 3 }];
  const services = await renderApp({ jobs: [buildJob({ tipOutRules })] });
  await pressControl('Add a shift');

  await enterText('Sales', '500');
  expect(screen.getByLabelText('Tip-out')).toHaveDisplayValue('15.00');

  await enterText('Tip-out', '12');
  await pressControl('Save shift');
  expect((await readStoredRecords(services)).shifts).toMatchObject([
    { salesCents: 50000, tipOutCents: 1200, tipOutOverridden: true },
  ]);
});
