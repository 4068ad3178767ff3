import { roundCents } from '@/utils/money';

import type { TipPool } from './shift.types';

type PoolSplit = Pick<TipPool, 'totalCents' | 'ownUnits' | 'teamUnits'>;

export function calculatePoolShareCents({ totalCents, ownUnits, teamUnits }: PoolSplit): number {
  if (teamUnits <= 0) throw new Error(`teamUnits must be greater than 0, received ${teamUnits}`);
  return roundCents((totalCents * ownUnits) / teamUnits);
}

export function hasOwnMinutes(pool: TipPool | null, minutes: number): boolean {
  return pool?.method === 'hours' && Math.round(pool.ownUnits * 60) === minutes;
}

/** The team's hours stay, and limit the user's own. */
export function setOwnMinutes(pool: TipPool, minutes: number): TipPool {
  const ownUnits = Math.min(minutes / 60, pool.teamUnits);
  const split = { ...pool, ownUnits };
  return { ...split, shareCents: calculatePoolShareCents(split) };
}
