import { buildShift } from '@test/builders';
import { createTestServices, readStoredRecords } from '@test/testServices';

import { saveShift } from './shiftActions';

it('refuses an overlap with a shift in a month that is not loaded yet', async () => {
  const oldShift = buildShift({ start: '2025-06-10 09:00', end: '2025-06-10 17:00' });
  const services = await createTestServices({ shifts: [oldShift] });
  await services.database.open();

  const error = await saveShift(
    services,
    { shiftId: 'new', savedShift: undefined },
    buildShift({ start: '2025-06-10 16:00', end: '2025-06-10 20:00' }),
  );

  expect(error).toBe('overlap');
  expect((await readStoredRecords(services)).shifts).toEqual([oldShift]);
});
