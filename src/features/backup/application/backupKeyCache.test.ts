import { createOpenServices } from '@test/testServices';

import {
  deleteCachedKey,
  migrateCachedKey,
  readPasswordState,
  writeCachedKey,
} from './backupKeyCache';

function buildKey(hexDigit) {
  const scrypt = { N: 2 ** 15, r: 8, p: 1 };
  return {
    encryption: { scrypt, saltHex: hexDigit.repeat(32), keyHashHex: hexDigit.repeat(64) },
    keyHex: hexDigit.repeat(64),
  };
}

const KEY = buildKey('a');

let services;

beforeEach(async () => {
  services = await createOpenServices();
});

it('requires the password after the secure store fails to read', async () => {
  await writeCachedKey(services, KEY);
  jest.spyOn(services.secretStore, 'getItem').mockRejectedValue(new Error('Keystore error'));
  expect(await readPasswordState(services)).toEqual({ encryption: KEY.encryption });
});

it('requires the new password after the secure store fails to replace the key', async () => {
  const newKey = buildKey('b');
  await writeCachedKey(services, KEY);
  jest.spyOn(services.secretStore, 'setItem').mockRejectedValue(new Error('Keystore error'));
  await writeCachedKey(services, newKey);
  expect(await readPasswordState(services)).toEqual({ encryption: newKey.encryption });
});

it('requires a password that version 1 set, after a transfer', async () => {
  await services.secretStore.setItem('shiftjar.backupKey', JSON.stringify(KEY));
  await migrateCachedKey(services);
  services.secretStore.values.clear();
  expect(await readPasswordState(services)).toEqual({ encryption: KEY.encryption });
});

it('requires no password after it is turned off', async () => {
  await writeCachedKey(services, KEY);
  await deleteCachedKey(services);
  expect(await readPasswordState(services)).toEqual({});
});
