import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HolidayField } from '@/components/regions/HolidayField';
import { Notice } from '@/components/ui/Notice';
import {
  useJobField,
  useJobFieldError,
  useJobValue,
} from '@/features/jobForm/application/useJobForm';

export function HolidayListField(): ReactElement {
  const { t } = useTranslation();
  const region = useJobValue('region');
  const holidayDates = useJobField('holidayDates');
  const errorKey = useJobFieldError('holidayDates');
  return (
    <>
      <HolidayField region={region} {...holidayDates} />
      {errorKey && <Notice tone="negative" message={t(errorKey)} />}
    </>
  );
}
