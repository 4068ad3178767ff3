import type { z } from 'zod';

import { logError } from '@/core/errorLog';
import type { KeyValueStorage } from '@/core/storage/storage.types';
import { parseJson } from '@/utils/json';

import { entitlementSchema } from '../domain/billing.types';
import { trialRecordSchema } from '../domain/resolveEntitlement';

export const BILLING_KEY_PREFIX = 'shiftjar/billing/';

/** The store is the source of truth, so a storage failure is a cache miss and never rejects. */
interface BillingCache<Value> {
  read(storage: KeyValueStorage): Promise<Value | undefined>;
  write(storage: KeyValueStorage, value: Value): Promise<void>;
}

function createCache<Value>(name: string, schema: z.ZodType<Value>): BillingCache<Value> {
  const key = BILLING_KEY_PREFIX + name;
  return {
    async read(storage) {
      try {
        return parseJson(await storage.getItem(key), schema);
      } catch (error) {
        logError('readBillingCache', error);
        return undefined;
      }
    },
    write: (storage, value) =>
      storage
        .setItem(key, JSON.stringify(value))
        .catch((error: unknown) => logError('writeBillingCache', error)),
  };
}

export const entitlementCache = createCache('entitlement', entitlementSchema);
export const trialRecordCache = createCache('trial', trialRecordSchema);
