import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { readStoredRecords } from '@test/testServices';
import { pickDateOrTime } from '@test/userActions';

it('check 3: a start backdated by 2 hours shows 2:00 and is marked as retroactive', async () => {
  const services = await renderApp({ now: '2027-03-19 18:00' });

  await pickDateOrTime('I started at…', '16:00');

  expect(screen.getByRole('timer')).toHaveTextContent('2:00:00');
  expect((await readStoredRecords(services)).runningShift.startedRetroactively).toBe(true);
});
