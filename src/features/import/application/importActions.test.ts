import { ValueTooLargeError } from '@/core/storage/storageErrors';
import { buildShift } from '@test/builders/shifts';
import { previewCsv } from '@test/operations/csvImport';
import { readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';

import { commitImport, undoLastImport } from './importActions';

const TWO_MONTHS = 'Date,Hours,Tips\n2025-03-13,6,100\n2025-04-14,7,120';

async function importCsv(services, text) {
  await services.database.open();
  const { plan } = await previewCsv(text);
  await commitImport(services, 'tips.csv', plan.newRows);
}

async function listStoredDates(services) {
  return (await readStoredShifts(services)).map(({ date }) => date);
}

it('marks each shift with the id of the import', async () => {
  const services = await createTestServices();

  await importCsv(services, TWO_MONTHS);

  const { shifts, lastImport } = await readStoredRecords(services);
  expect(shifts.map(({ importId }) => importId)).toEqual([lastImport.id, lastImport.id]);
});

it('stores nothing when the write of the second month fails', async () => {
  const services = await createTestServices();
  const { setItem } = services.storage;
  services.storage.setItem = (key, value) =>
    key.endsWith('2025-04') ? Promise.reject(new Error('disk full')) : setItem(key, value);

  await expect(importCsv(services, TWO_MONTHS)).rejects.toThrow('disk full');

  expect(await readStoredRecords(services)).toMatchObject({ shifts: [], lastImport: null });
});

it('stores nothing when one month would pass the 2 MB read limit', async () => {
  const services = await createTestServices();
  const text = `Date,Hours,Notes\n2025-03-13,6\n${`2025-04-14,1,${'x'.repeat(2000)}\n`.repeat(900)}`;

  await expect(importCsv(services, text)).rejects.toThrow(ValueTooLargeError);

  expect(await readStoredRecords(services)).toMatchObject({ shifts: [], damagedMonths: [] });
});

it('undoes only the last import, also in months that are not loaded', async () => {
  const services = await createTestServices({ shifts: [buildShift()] });
  await importCsv(services, 'Date,Hours\n2025-03-20,5');
  await importCsv(services, TWO_MONTHS);
  const { database } = await createTestServices({ overrides: { storage: services.storage } });
  await database.open();

  await undoLastImport(database);

  expect(await listStoredDates(services)).toEqual(['2025-03-20', '2027-03-15']);
});

it('keeps a shift that was edited after the import', async () => {
  const services = await createTestServices();
  await importCsv(services, TWO_MONTHS);
  const [shift] = await readStoredShifts(services);
  const history = [{ editedAtMs: 1, field: 'notes', oldValue: '', newValue: 'Short' }];
  await services.database.commit(() => ({ savedShifts: [{ ...shift, notes: 'Short', history }] }));

  await undoLastImport(services.database);

  expect(await listStoredDates(services)).toEqual(['2025-03-13']);
});
