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
      formatCell: (item) => describePayItem(context, item),
    },
    {
      header: t('pdf.date'),
      kind: 'label',
      formatCell: ({ date }) => formatter.formatDate(date, 'monthDayYear'),
    },
    createMoneyColumn(context, t('pdf.amount'), (item) => item.amountCents),
  ]);
}
