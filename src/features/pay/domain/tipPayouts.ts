import type { Job } from '@/features/jobs/domain/job.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { isDateInRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { allocateMoney } from '@/utils/money';

import { getWorkedMinutes } from './workedTime';

/** Cents by shift id, or by the id of a payout that no shift shares. */
export type PayoutShares = ReadonlyMap<string, number>;

/** Divides each tip payout among the chronological `shifts` of its range, by worked minutes. */
export function calculatePayoutShares(
  job: Job,
  shifts: readonly Shift[],
  payItems: readonly PayItem[],
): PayoutShares {
  const shares = new Map<string, number>();
  for (const payout of payItems) {
    if (payout.kind !== 'tipPayout') continue;
    const range = { start: payout.start, end: payout.date };
    const recipients = shifts
      .filter((shift) => isDateInRange(shift.date, range))
      .map((shift) => ({ id: shift.id, minutes: getWorkedMinutes(job, shift) }))
      .filter(({ minutes }) => minutes > 0);
    if (recipients.length === 0) shares.set(payout.id, payout.amountCents);

    const totalMinutes = sumBy(recipients, ({ minutes }) => minutes);
    const exactShares = recipients.map(
      ({ minutes }) => (payout.amountCents * minutes) / totalMinutes,
    );
    const roundedShares = allocateMoney(payout.amountCents, exactShares, job.currency);
    recipients.forEach(({ id }, index) => {
      shares.set(id, (shares.get(id) ?? 0) + (roundedShares[index] ?? 0));
    });
  }
  return shares;
}
