import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateCell } from '@/features/import/domain/cellText';
import type { ImportChoices } from '@/features/import/domain/importQuestions';
import { parseHoursAndMinutesCell, parseHoursCell } from '@/features/import/domain/numberCells';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { getYear } from '@/utils/calendarDate';
import { formatIsoTime } from '@/utils/localTime';

import { QuestionCard } from './QuestionCard';
import type { QuestionsProps } from './questions.types';

const YEAR_OPTION_COUNT = 6;
const CLOCK_FORMATS = ['12Hour', '24Hour'] as const;

/** Asks how the file writes its dates, times and numbers. */
export function FormatQuestions({
  preview,
  choices,
  defaultJob,
  onChange,
}: QuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney } = useFormatter();
  const currentYear = getYear(useToday());
  const years = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => currentYear - index);
  const {
    yearlessDate,
    ambiguousDate,
    ambiguousTimes,
    ambiguousAmount,
    ambiguousHours,
    assignments,
  } = preview;
  const { currency } = assignments[0]?.job ?? defaultJob;

  return (
    <>
      {yearlessDate !== undefined && (
        <QuestionCard<ImportChoices['firstYear']>
          label={t('importer.questions.firstYear', { text: truncateCell(yearlessDate) })}
          detail={t('importer.questions.firstYearDetail')}
          options={years.map((year) => ({ value: year, label: String(year) }))}
          value={choices.firstYear}
          onChange={(firstYear) => onChange({ firstYear })}
        />
      )}
      {ambiguousDate && (
        <QuestionCard
          label={t('importer.questions.dateOrder', { text: truncateCell(ambiguousDate.text) })}
          options={ambiguousDate.candidates.map(({ date, order }) => ({
            value: order,
            label: formatDate(date, 'weekdayMonthDayYear'),
          }))}
          value={choices.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {ambiguousAmount && (
        <QuestionCard<ImportChoices['separatorRole']>
          label={t('importer.questions.separatorRole', { text: ambiguousAmount.text })}
          options={[
            { value: 'thousands', label: formatMoney(ambiguousAmount.thousandsCents, currency) },
            {
              value: 'decimal',
              label: formatMoney(ambiguousAmount.thousandsCents / 1000, currency),
            },
          ]}
          value={choices.separatorRole}
          onChange={(separatorRole) => onChange({ separatorRole })}
        />
      )}
      {ambiguousHours !== undefined && (
        <QuestionCard<ImportChoices['hoursFraction']>
          label={t('importer.questions.hoursFraction', { text: ambiguousHours })}
          options={[
            {
              value: 'minutes',
              label: formatDuration(parseHoursAndMinutesCell(ambiguousHours) ?? 0),
            },
            { value: 'decimal', label: formatDuration(parseHoursCell(ambiguousHours) ?? 0) },
          ]}
          value={choices.hoursFraction}
          onChange={(hoursFraction) => onChange({ hoursFraction })}
        />
      )}
      {ambiguousTimes && (
        <QuestionCard<ImportChoices['clockFormat']>
          label={t('importer.questions.clockFormat', {
            text: [ambiguousTimes.start, ambiguousTimes.end]
              .map(({ minuteOfDay }) => formatIsoTime(minuteOfDay).replace(/^0/, ''))
              .join('–'),
          })}
          options={CLOCK_FORMATS.map((value) => ({
            value,
            label: t(`importer.questions.${value}`),
            detail: t(`importer.questions.${value}Detail`),
          }))}
          value={choices.clockFormat}
          onChange={(clockFormat) => onChange({ clockFormat })}
        />
      )}
    </>
  );
}
