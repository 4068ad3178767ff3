import { buildShift } from '@test/builders/shifts';
import { previewCsv } from '@test/operations/csvImport';
import { readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';

import { StorageError, ValueTooLargeError } from '@/core/storage/storageErrors';
import { applyShiftEdit } from '@/features/shifts/domain/editHistory';

import { commitImport, undoLastImport } from './importActions';

const TWO_MONTHS = 'Date,Hours,Tips\n2025-03-13,6,100\n2025-04-14,7,120';

async function createImportRequest({ database }, text) {
  await database.open();
  await database.loadHistory();
  const { plan } = await previewCsv(text, {
    existingShifts: database.store.getState(),
    conflictAction: 'replace',
  });
  return { fileName: 'tips.csv', headers: [], choices: { mapping: [] }, plan };
}

async function importCsv(services, text) {
  await commitImport(services, await createImportRequest(services, text));
}

async function editFirstShift(services) {
  const [shift] = await readStoredShifts(services);
  const editedShift = applyShiftEdit(
    shift,
    { ...shift, notes: 'Short' },
    services.clock.getNowMs(),
  );
  await services.database.commit(() => ({ savedShifts: [editedShift] }));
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

it('stores a plan once when it is committed twice at the same time', async () => {
  const services = await createTestServices();
  const request = await createImportRequest(services, TWO_MONTHS);

  await Promise.all([commitImport(services, request), commitImport(services, request)]);

  expect(await listStoredDates(services)).toEqual(['2025-03-13', '2025-04-14']);
});

it('stores nothing when the write of the second month fails', async () => {
  const services = await createTestServices();
  const { setItem } = services.storage;
  services.storage.setItem = (key, value) =>
    key.endsWith('2025-04') ? Promise.reject(new StorageError()) : setItem(key, value);

  await expect(importCsv(services, TWO_MONTHS)).rejects.toThrow(StorageError);

  expect(await readStoredRecords(services)).toMatchObject({ shifts: [], lastImport: null });
});

it('stores nothing when one month would pass the 2 MB read limit', async () => {
  const services = await createTestServices();
  const text = `Date,Tips,Notes\n2025-03-13,6\n${`2025-04-14,1,${'x'.repeat(2000)}\n`.repeat(900)}`;

  await expect(importCsv(services, text)).rejects.toThrow(ValueTooLargeError);

  expect(await readStoredRecords(services)).toMatchObject({ shifts: [], damagedMonths: [] });
});

it('undoes only the last import, also in months that are not loaded', async () => {
  const services = await createTestServices({ shifts: [buildShift()] });
  await importCsv(services, 'Date,Hours\n2025-03-20,5');
  await importCsv(services, TWO_MONTHS);
  const relaunchedServices = await createTestServices({ overrides: { storage: services.storage } });
  await relaunchedServices.database.open();

  await undoLastImport(relaunchedServices);

  expect(await listStoredDates(services)).toEqual(['2025-03-20', '2027-03-15']);
});

it('keeps a shift that was edited after the import', async () => {
  const services = await createTestServices();
  await importCsv(services, TWO_MONTHS);
  await editFirstShift(services);

  await undoLastImport(services);

  expect(await listStoredDates(services)).toEqual(['2025-03-13']);
});

describe("using the file's end and sales for a punched shift", () => {
  const punch = { kind: 'punch' };
  const shift = buildShift({
    cashTipsCents: 3000,
    section: 'Patio',
    startSource: punch,
    endSource: punch,
  });
  let services;

  beforeEach(async () => {
    services = await createTestServices({ shifts: [shift] });
    await importCsv(services, 'Date,In,Out,Sales\n2027-03-15,09:00,16:45,800');
  });

  it('changes no other value', async () => {
    expect(await readStoredShifts(services)).toMatchObject([
      {
        salesCents: 80_000,
        cashTipsCents: 3000,
        section: 'Patio',
        startSource: punch,
        endSource: { kind: 'import' },
      },
    ]);
  });

  it('records both changes in the history', async () => {
    const { shifts, lastImport } = await readStoredRecords(services);

    expect(shifts[0].history).toMatchObject([
      { field: 'end', importId: lastImport.id },
      { field: 'salesCents', importId: lastImport.id },
    ]);
  });

  it('is undone with the import', async () => {
    await undoLastImport(services);

    expect(await readStoredShifts(services)).toEqual([
      { ...shift, history: expect.any(Array), updatedAtMs: expect.any(Number) },
    ]);
  });

  it('is not undone where the earlier end would overlap a shift added since', async () => {
    const laterShift = buildShift({ start: '2027-03-15 16:45', end: '2027-03-15 20:00' });
    await services.database.commit(() => ({ savedShifts: [laterShift] }));

    await undoLastImport(services);

    expect((await readStoredShifts(services))[0].salesCents).toBe(80_000);
  });

  it('is not undone after a later edit', async () => {
    await editFirstShift(services);

    await undoLastImport(services);

    expect(await readStoredShifts(services)).toMatchObject([
      { salesCents: 80_000, notes: 'Short' },
    ]);
  });
});
