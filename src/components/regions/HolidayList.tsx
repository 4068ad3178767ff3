import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  type AddedHolidayList,
  addHoliday,
  enableHoliday,
  type HolidayChoice,
  type HolidayEdits,
  listHolidayChoices,
  removeHoliday,
} from '@/features/jobs/domain/holidayEdits';
import type { Region } from '@/features/regions/domain/region.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { getRuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import { type CalendarDate, getYear, getYearRange } from '@/utils/calendarDate';

export interface HolidayListProps {
  region: Region;
  year: number;
  value: HolidayEdits;
  onChange: (value: HolidayEdits) => void;
  /** Called with each added date, which may be outside `year`. */
  onAdd?: (date: CalendarDate) => void;
}

/** One year's holidays: a switch for each bundled date, and the dates that the user added. */
export function HolidayList({
  region,
  year,
  value,
  onChange,
  onAdd,
}: HolidayListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [targetList, setTargetList] = useState<AddedHolidayList>();
  const choices = listHolidayChoices(region, value, year);
  const lists: AddedHolidayList[] = getRuleSetUsage(getRuleSet(region.ruleSetId))
    .usesSpecialHolidays
    ? ['holidays', 'specialHolidays']
    : ['holidays'];

  function addDate(list: AddedHolidayList, date: CalendarDate): void {
    setTargetList(undefined);
    onChange(addHoliday(value, list, date));
    onAdd?.(date);
  }

  function describeChoice({ kind, startMinute }: HolidayChoice): string | undefined {
    if (startMinute > 0) return t('regions.holidays.from', { time: formatTime(startMinute) });
    return kind === 'regular' ? undefined : t(`regions.holidays.kinds.${kind}`);
  }

  function renderChoice(choice: HolidayChoice): ReactElement {
    const title = formatDate(choice.date, 'weekdayMonthDay');
    const rowProps = { variant: 'plain', title, detail: describeChoice(choice) } as const;
    const toggleChoice = (): void =>
      onChange(choice.isEnabled ? removeHoliday(value, choice) : enableHoliday(value, choice));
    return choice.isBundled ? (
      <SwitchRow key={choice.date} {...rowProps} value={choice.isEnabled} onChange={toggleChoice} />
    ) : (
      <ListRow
        key={choice.date}
        {...rowProps}
        trailing={
          <IconButton
            icon="close"
            label={t('regions.holidays.remove', { date: title })}
            onPress={toggleChoice}
          />
        }
      />
    );
  }

  return (
    <View>
      {!choices.some(({ isBundled }) => isBundled) && (
        <AppText variant="detail" color="textMuted">
          {t('regions.holidays.notBundled', { year })}
        </AppText>
      )}
      <Row wrap rowGap={0}>
        {lists.map((list) => (
          <Chip
            key={list}
            icon="add"
            label={t(`regions.holidays.add.${list}`)}
            onPress={() => setTargetList(list)}
          />
        ))}
      </Row>
      {choices.map(renderChoice)}
      {targetList && (
        <DateTimePicker
          mode="date"
          title={t(`regions.holidays.add.${targetList}`)}
          value={{
            date: getYear(today) === year ? today : getYearRange(year).start,
            minuteOfDay: 0,
          }}
          onConfirm={({ date }) => addDate(targetList, date)}
          onCancel={() => setTargetList(undefined)}
        />
      )}
    </View>
  );
}
