import { buildDatedShift, buildHoursShift, buildShift } from '@test/builders/shifts';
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

it('refuses the second of two concurrent saves that overlap', async () => {
  const services = await createOpenServices();
  const saves = ['first', 'second'].map((shiftId) =>
    saveShift(services, { shiftId }, buildShift()),
  );
  expect(await Promise.all(saves)).toEqual([undefined, 'overlap']);
});

it('refuses a second 14-hour shift on one day', async () => {
  const shift = buildHoursShift('2027-03-15', { hours: 14 });
  const services = await createOpenServices({ shifts: [shift] });
  expect(await saveShift(services, { shiftId: 'second' }, shift)).toBe('dayTooLong');
});

it('accepts tips for a stored shift that overlaps another', async () => {
  const savedShift = buildShift();
  const services = await createOpenServices({ shifts: [savedShift, buildShift()] });
  await saveShift(
    services,
    { shiftId: savedShift.id, savedShift },
    { ...savedShift, cashTipsCents: 4000 },
  );
  expect(await readStoredShifts(services)).toContainEqual(
    expect.objectContaining({ cashTipsCents: 4000 }),
  );
});
