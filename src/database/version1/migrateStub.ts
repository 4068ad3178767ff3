import { z } from 'zod';

const version1StubSchema = z.looseObject({ includedTipsCents: z.number().optional() });

/**
 * Version 1 did not say whether a stub's tips were paid on the check, and a blank meant that the
 * gross had none. Both stay unclassified, so that only the wages of the stub are compared.
 */
export function migrateStub(value: unknown): object {
  const { includedTipsCents = 0, ...stub } = version1StubSchema.parse(value);
  return { ...stub, unclassifiedTipsCents: includedTipsCents, photos: [] };
}
