import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { PeriodGroup } from '@/features/shiftList/domain/periodGroups';
import { useFormatter } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/metrics';
import type { CalendarDate } from '@/utils/calendarDate';

import { EntryRow } from './EntryRow';

interface DayEntriesProps {
  date: CalendarDate;
  groups: readonly PeriodGroup[];
  onAddShift: () => void;
  /** Undefined when no job can take a pay item. */
  onAddPayItem: (() => void) | undefined;
}

/** Shows the entries in `groups` that are dated `date`. */
export function DayEntries({
  date,
  groups,
  onAddShift,
  onAddPayItem,
}: DayEntriesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View style={styles.list}>
      <SectionLabel title={formatDate(date, 'longWeekdayMonthDay')} />
      {groups.flatMap(({ job, entries }) =>
        entries
          .filter((entry) => entry.date === date)
          .map((entry) => <EntryRow key={entry.id} entry={entry} job={job} />),
      )}
      <Button
        variant="text"
        icon="add"
        label={t('shifts.calendar.addOnDay')}
        onPress={onAddShift}
      />
      {onAddPayItem && (
        <Button
          variant="text"
          icon="add"
          label={t('shifts.calendar.addPayItem')}
          onPress={onAddPayItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.small, paddingTop: 4 } });
