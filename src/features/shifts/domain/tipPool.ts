import { roundCents } from '@/utils/money';

import type { TipPool } from './shift.types';

type PoolSplit = Pick<TipPool, 'totalCents' | 'ownUnits' | 'teamUnits'>;

export function calculatePoolShareCents({ totalCents, ownUnits, teamUnits }: PoolSplit): number {
  if (teamUnits <= 0) throw new Error(`teamUnits must be greater than 0, received ${teamUnits}`);
  return roundCents((totalCents * ownUnits) / teamUnits);
}
