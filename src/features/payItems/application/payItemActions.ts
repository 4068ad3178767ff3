import type { BaseServices } from '@/services/services.types';

import type { PayItemValues } from '../domain/payItem.types';

type PayItemServices = Pick<BaseServices, 'database' | 'clock'>;

/** Creates the pay item `id`, or replaces its values. */
export function savePayItem(
  { database, clock }: PayItemServices,
  id: string,
  values: PayItemValues,
): Promise<void> {
  const nowMs = clock.getNowMs();
  return database.commit(({ payItems }) => {
    const createdAtMs = payItems.find((item) => item.id === id)?.createdAtMs ?? nowMs;
    const otherItems = payItems.filter((item) => item.id !== id);
    return { payItems: [...otherItems, { ...values, id, createdAtMs, updatedAtMs: nowMs }] };
  });
}

export function deletePayItem({ database }: PayItemServices, id: string): Promise<void> {
  return database.commit(({ payItems }) => ({
    payItems: payItems.filter((item) => item.id !== id),
  }));
}
