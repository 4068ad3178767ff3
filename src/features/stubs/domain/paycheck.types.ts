import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';

import type { PeriodTips } from './periodTips';

/** What one job should pay for one pay period. */
export interface Paycheck {
  period: DateRange;
  payday: CalendarDate;
  /** The shifts that started in `period`, oldest first. */
  shifts: readonly Shift[];
  wages: PayBreakdown;
  tips: PeriodTips;
  /** The gross wages and the tips owed. */
  beforeTaxCents: number;
  /** What the job repays for distance. It is in neither the wages nor the stub check. */
  reimbursementCents: number;
  /** The paid time off that was logged with its hours. */
  leaveMinutes: number;
  /** True when the period has no shift, worked time or pay item. */
  isEmpty: boolean;
}
