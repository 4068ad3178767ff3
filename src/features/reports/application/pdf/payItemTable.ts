import { findHolidayPay } from '@/features/pay/application/openQuestions';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { joinParts } from '@/utils/text';

import type { HtmlContent } from '../../domain/html';
import type { JobReportContext, ReportContext } from '../report.types';
import { createMoneyColumn, renderTable } from './table';

export function describePayItem({ t, formatter }: ReportContext, item: PayItem): string {
  const kindName = t(`payItems.kinds.${item.kind}`);
  switch (item.kind) {
    case 'paidLeave':
      return joinParts([
        kindName,
        item.minutes !== undefined && formatter.formatDuration(item.minutes),
      ]);
    case 'bonus':
      return joinParts([kindName, item.isDiscretionary && t('payItems.gift')]);
    case 'tipPayout':
      return joinParts([
        kindName,
        formatter.formatDateRange({ start: item.start, end: item.date }),
        t(item.isOnPaycheck ? 'pdf.onPaycheck' : 'pdf.offPaycheck'),
      ]);
  }
}

/** Returns the arithmetic of paid leave whose amount is the holiday pay of its date. */
function explainHolidayPay(
  { t, formatter, job, records }: JobReportContext,
  item: PayItem,
): string | undefined {
  if (item.kind !== 'paidLeave') return undefined;
  const holidayPay = findHolidayPay(job, records, item.date);
  if (holidayPay?.amountCents !== item.amountCents) return undefined;
  return t('questions.holidayPay.calculation', {
    earnings: formatter.formatMoney(holidayPay.earningsCents, job.currency),
    dates: formatter.formatDateRange(holidayPay.lookbackRange),
    divisor: holidayPay.divisor,
  });
}

export function renderPayItemTable(
  context: JobReportContext,
  payItems: readonly PayItem[],
): HtmlContent {
  const { t, formatter } = context;
  if (payItems.length === 0) return undefined;
  return renderTable<PayItem>(payItems, [
    {
      header: t('pdf.payItems'),
      kind: 'text',
      formatCell: (item) =>
        joinParts([describePayItem(context, item), explainHolidayPay(context, item)], '\n'),
    },
    {
      header: t('pdf.date'),
      kind: 'label',
      formatCell: ({ date }) => formatter.formatDate(date, 'monthDayYear'),
    },
    createMoneyColumn(context, t('pdf.amount'), (item) => item.amountCents),
  ]);
}
