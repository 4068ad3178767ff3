import { calculatePay } from '@/features/pay/domain/calculatePay';

const ALL_DATES = { start: '2020-01-01', end: '2032-12-31' };

export function calculateRangePay(job, shifts, range, payItems = []) {
  return calculatePay({ job, shifts, payItems, range });
}

export function calculateAllPay(job, shifts, payItems = []) {
  return calculateRangePay(job, shifts, ALL_DATES, payItems);
}

/** Lists `[kind, amountCents]` for each line. */
export function listAmounts({ lines }) {
  return lines.map(({ kind, amountCents }) => [kind, amountCents]);
}

/** Returns the worked hours at each multiplier, rounded to 4 decimals. */
export function getHoursByMultiplier({ lines }) {
  const hoursByMultiplier = {};
  for (const { multiplier, minutes } of lines.filter(
    ({ formula, kind }) => formula === 'hourly' && kind !== 'paidRestDay',
  )) {
    const key = Number(multiplier.toFixed(4));
    hoursByMultiplier[key] = (hoursByMultiplier[key] ?? 0) + minutes / 60;
  }
  return hoursByMultiplier;
}
