import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { SelectField } from '@/components/forms/SelectField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { useModalState } from '@/components/ui/useModalState';
import { listHolidayChoices } from '@/features/jobs/domain/holidayEdits';
import { useToday } from '@/services/useClockValue';
import { getYear } from '@/utils/calendarDate';

import { HolidayList, type HolidayListProps } from './HolidayList';

/** Counts this year's holidays, and opens the list of any year. */
export function HolidayField(
  props: Pick<HolidayListProps, 'region' | 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  const modal = useModalState();
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const holidays = listHolidayChoices(props.region, props.value, currentYear).filter(
    ({ isEnabled }) => isEnabled,
  );
  return (
    <>
      <SelectField
        label={t('regions.holidays.title')}
        valueText={t('regions.holidays.count', { count: holidays.length, year: currentYear })}
        onPress={modal.open}
      />
      {modal.isOpen && (
        <BottomSheet
          isFullHeight
          title={t('regions.holidays.title')}
          onClose={modal.close}
          footer={<Button label={t('common.done')} onPress={modal.close} />}
        >
          <Stepper
            text={String(year)}
            previous={{
              label: t('regions.holidays.previousYear'),
              onPress: () => setYear(year - 1),
            }}
            next={{ label: t('regions.holidays.nextYear'), onPress: () => setYear(year + 1) }}
          />
          <ScrollView>
            <HolidayList {...props} year={year} onAdd={(date) => setYear(getYear(date))} />
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}
