import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, buildShift } from '@test/builders/shifts';
import { readStoredShifts } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { saveShift } from './shiftActions';

it('refuses an overlap with a shift in a month that is not loaded yet', async () => {
  const oldShift = buildDatedShift('2025-06-10');
  const services = await createOpenServices({ shifts: [oldShift] });

  const error = await saveShift(
    services,
    { shiftId: 'new', savedShift: undefined },
    buildShift({ start: '2025-06-10 16:00', end: '2025-06-10 20:00' }),
  );

  expect(error).toBe('overlap');
  expect(await readStoredShifts(services)).toEqual([oldShift]);
});

it('keeps the new name of a role that was renamed during the edit', async () => {
  const savedShift = buildShift({ role: 'Waiter' });
  const renamedShift = { ...savedShift, role: 'Server' };
  const rates = [{ role: 'Server', effectiveFrom: '2027-01-01', baseRateCents: 2000 }];
  const services = await createOpenServices({
    jobs: [buildJob({ rates })],
    shifts: [renamedShift],
  });

  await saveShift(services, { shiftId: savedShift.id, savedShift }, savedShift);

  expect(await readStoredShifts(services)).toEqual([renamedShift]);
});
