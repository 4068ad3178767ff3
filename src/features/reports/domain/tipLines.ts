import {
  calculateNetTipsCents,
  calculatePooledTipsCents,
  type TipAmounts,
} from '@/features/shifts/domain/netTips';
import { addMonths, type CalendarDate, type CalendarMonth, getMonth } from '@/utils/calendarDate';

/** Lines 1 to 4 of IRS Form 4070. */
export const TIP_LINES = ['cash', 'card', 'paidOut', 'net'] as const;
export type TipLine = (typeof TIP_LINES)[number];

export function getTipLineCents(line: TipLine, tips: TipAmounts): number {
  switch (line) {
    case 'cash':
      return tips.cashTipsCents + (tips.pool?.shareCents ?? 0);
    case 'card':
      return tips.cardTipsCents;
    case 'paidOut':
      return tips.tipOutCents + calculatePooledTipsCents(tips);
    case 'net':
      return calculateNetTipsCents(tips);
  }
}

export function getTipReportDueDate(month: CalendarMonth): CalendarDate {
  return `${addMonths(month, 1)}-10`;
}

export function getNextDueMonth(today: CalendarDate): CalendarMonth {
  const lastMonth = addMonths(getMonth(today), -1);
  return today <= getTipReportDueDate(lastMonth) ? lastMonth : getMonth(today);
}
