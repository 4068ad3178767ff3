import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { PeriodGroup } from '@/features/shiftList/domain/periodGroups';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';
import type { CalendarDate } from '@/utils/calendarDate';

import { ShiftRow } from './ShiftRow';

interface DayShiftsProps {
  date: CalendarDate;
  groups: readonly PeriodGroup[];
  onAdd: () => void;
}

/** Shows the shifts in `groups` that started on `date`. */
export function DayShifts({ date, groups, onAdd }: DayShiftsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const showsJob = useRecords(({ jobs }) => jobs.length > 1);
  return (
    <View style={styles.list}>
      <SectionLabel title={formatDate(date, 'longWeekdayMonthDay')} />
      {groups.flatMap(({ job, shifts }) =>
        shifts
          .filter((shift) => shift.date === date)
          .map((shift) => <ShiftRow key={shift.id} shift={shift} job={job} showsJob={showsJob} />),
      )}
      <Button variant="text" icon="add" label={t('shifts.calendar.addOnDay')} onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.small, paddingTop: 4 } });
