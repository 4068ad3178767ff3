import { buildJob, buildShift } from '@test/builders';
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

it('keeps the new name of a role that was renamed during the edit', async () => {
  const savedShift = buildShift({ role: 'Waiter' });
  const renamedShift = { ...savedShift, role: 'Server' };
  const rates = [{ role: 'Server', effectiveFrom: '2027-01-01', baseRateCents: 2000 }];
  const services = await createTestServices({
    jobs: [buildJob({ rates })],
    shifts: [renamedShift],
  });
  await services.database.open();

  await saveShift(services, { shiftId: savedShift.id, savedShift }, savedShift);

  expect((await readStoredRecords(services)).shifts).toEqual([renamedShift]);
});
