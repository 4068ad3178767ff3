import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { AppText } from '@/components/ui/AppText';
import { useDamagedMonths } from '@/services/useRecords';
import type { DateRange } from '@/utils/calendarDate';

interface ReportContentProps {
  range: DateRange;
  isEmpty: boolean;
  emptyText?: string;
  children: ReactNode;
}

/** Shows `children` when `range` has shifts to report, and says so when it has none. */
export function ReportContent({
  range,
  isEmpty,
  emptyText,
  children,
}: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const damagedMonths = useDamagedMonths(range);
  return (
    <>
      <MissingShiftsNotice months={damagedMonths} />
      {isEmpty ? (
        <AppText color="textMuted">{emptyText ?? t('reports.emptyRange')}</AppText>
      ) : (
        children
      )}
    </>
  );
}
