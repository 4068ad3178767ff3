import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { truncateCell } from '@/features/import/domain/cellText';
import { parseHoursAndMinutesCell, parseHoursCell } from '@/features/import/domain/numberCells';
import type { ImportChoices, ImportPreview } from '@/features/import/domain/previewImport';
import type { Job } from '@/features/jobs/domain/job.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { getYear } from '@/utils/calendarDate';

import { QuestionCard } from './QuestionCard';
import { TotalQuestionCard } from './TotalQuestionCard';

const YEAR_OPTION_COUNT = 6;

interface ImportQuestionsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  defaultJob: Job;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** An answered question stays on the screen, so that the answer can be changed. */
export function ImportQuestions({
  preview,
  choices,
  defaultJob,
  onChange,
}: ImportQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney } = useFormatter();
  const currentYear = getYear(useToday());
  const years = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => currentYear - index);
  const { question, yearlessDate, ambiguousDate, ambiguousAmount, ambiguousHours, assignments } =
    preview;
  const unknownNames = assignments.filter(({ isUnknown }) => isUnknown).map(({ name }) => name);
  const { currency } = assignments[0]?.job ?? defaultJob;

  if (question === 'dateColumn' || question === 'timeColumn') {
    return (
      <Notice
        tone="caution"
        title={t(`importer.questions.${question}.title`)}
        message={t(`importer.questions.${question}.message`)}
      />
    );
  }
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
      {preview.ambiguousTips && (
        <TotalQuestionCard
          total={preview.ambiguousTips}
          choiceKey="isTipTotalConfirmed"
          choices={choices}
          onChange={onChange}
        />
      )}
      {preview.ambiguousOvertime && (
        <TotalQuestionCard
          total={preview.ambiguousOvertime}
          choiceKey="isHoursTotalConfirmed"
          choices={choices}
          onChange={onChange}
        />
      )}
      {unknownNames.length > 0 && (
        <QuestionCard<ImportChoices['unknownJobAction']>
          label={t('importer.questions.unknownJobs')}
          detail={t('importer.questions.unknownJobsDetail', {
            names: truncateCell(unknownNames.join(', ')),
          })}
          options={[
            { value: 'merge', label: t('importer.questions.merge', { job: defaultJob.name }) },
            { value: 'skip', label: t('importer.questions.skip') },
          ]}
          value={choices.unknownJobAction}
          onChange={(unknownJobAction) => onChange({ unknownJobAction })}
        />
      )}
    </>
  );
}
