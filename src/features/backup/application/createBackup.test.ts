import { buildDatedShift, buildRunningShift } from '@test/builders/shifts';
import { createBackupBytes, validateBackupBytes } from '@test/operations/backupBytes';
import { damageMonth } from '@test/storedRecords';
import { createOpenServices } from '@test/testServices';

import { readBackupHeader } from './backupFile';
import { createBackup } from './createBackup';

const SHIFTS = [buildDatedShift('2025-06-10'), buildDatedShift('2027-03-15', { photoCount: 3 })];

async function validateOwnBackup(services) {
  return validateBackupBytes(services, await createBackupBytes(services));
}

it('names the file by its local date and time', async () => {
  const services = await createOpenServices({ now: '2027-03-19 08:05' });
  expect((await createBackup(services)).fileName).toBe('Shiftjar-2027-03-19-0805.shiftjar');
});

it('includes the months that launch did not load', async () => {
  const { shiftsByMonth } = await validateOwnBackup(await createOpenServices({ shifts: SHIFTS }));
  expect(shiftsByMonth).toEqual({ '2025-06': [SHIFTS[0]], '2027-03': [SHIFTS[1]] });
});

it('includes a shift that was just ended on the lock screen', async () => {
  const services = await createOpenServices({ runningShift: buildRunningShift() });
  services.shiftActivity.lockScreen.tapEnd({ shiftId: 'running-1', jobId: 'job-1' });
  expect(await validateOwnBackup(services)).toMatchObject({
    documents: { runningShift: null },
    shiftsByMonth: { '2027-03': [{ id: 'running-1' }] },
  });
});

describe('3 photos of 100 KB', () => {
  const options = { shifts: SHIFTS, photoBytes: 100_000 };

  it('are split into 2 parts', async () => {
    const services = await createOpenServices(options);
    const { file } = await createBackup(services);
    expect(readBackupHeader(services.files, file.uri).partCount).toBe(2);
  });

  it('give a progress of 0.5 and then 1', async () => {
    const onProgress = jest.fn();
    await createBackup(await createOpenServices(options), undefined, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

it('leaves out the entitlement', async () => {
  const services = await createOpenServices();
  await services.storage.setItem('shiftjar/billing/entitlement', '{"source":"lifetime"}');
  expect(Buffer.from(await createBackupBytes(services)).toString()).not.toMatch(
    /entitlement|lifetime/,
  );
});

it('records a damaged month as an omission', async () => {
  const services = await createOpenServices({ shifts: SHIFTS });
  await damageMonth(services, '2025-06');
  expect((await validateOwnBackup(services)).manifest.omissions.months).toEqual(['2025-06']);
});

it('records a photo with no file as an omission', async () => {
  const services = await createOpenServices({ shifts: SHIFTS });
  services.files.deleteFile(services.files.getDocumentUri('photos/1/2027-03-15-0.jpg'));
  const { manifest, summary } = await createBackup(services);
  expect([manifest.omissions.photoCount, summary.photoCount]).toEqual([1, 2]);
});

it('refuses a photo that a restore would refuse', async () => {
  const shifts = [buildDatedShift('2027-03-15', { photoCount: 1 })];
  const services = await createOpenServices({ shifts, photoBytes: 16_000_001 });
  await expect(createBackup(services)).rejects.toMatchObject({ reason: 'overLimit' });
});

it('leaves no file after an abort', async () => {
  const services = await createOpenServices();
  await expect(createBackup(services, undefined, { signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(services.files.contents.size).toBe(0);
});
