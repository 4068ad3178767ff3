import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { truncateCell } from '@/features/import/domain/cellText';
import type { AmbiguousTips } from '@/features/import/domain/columnChecks';
import { assignColumn } from '@/features/import/domain/columnMapping';
import { parseHoursAndMinutesCell, parseHoursCell } from '@/features/import/domain/numberCells';
import type { ImportChoices, ImportPreview } from '@/features/import/domain/previewImport';
import type { Job } from '@/features/jobs/domain/job.types';
import { useFormatter } from '@/i18n/LocaleProvider';

function QuestionCard<Value>({
  label,
  detail,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { detail: string }): ReactElement {
  return (
    <Card role="radiogroup" aria-label={label}>
      <AppText role="heading" variant="value">
        {label}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {detail}
      </AppText>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}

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
  const { question, ambiguousDate, ambiguousAmount, ambiguousHours, ambiguousTips, assignments } =
    preview;
  const unknownNames = assignments.filter(({ isUnknown }) => isUnknown).map(({ name }) => name);
  const { currency } = assignments[0]?.job ?? defaultJob;

  function answerTipTotal({ columnIndex, separateField }: AmbiguousTips, isTotal?: boolean): void {
    if (isTotal) onChange({ isTipTotalConfirmed: true });
    else onChange({ mapping: assignColumn(choices.mapping, columnIndex, separateField) });
  }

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
      {ambiguousDate && (
        <QuestionCard
          label={t('importer.questions.dateOrder', { text: truncateCell(ambiguousDate.text) })}
          detail={t('importer.questions.wholeFile')}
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
          detail={t('importer.questions.wholeFile')}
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
          detail={t('importer.questions.wholeFile')}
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
      {ambiguousTips && (
        <QuestionCard<ImportChoices['isTipTotalConfirmed']>
          label={t('importer.questions.tipTotal', {
            total: truncateCell(ambiguousTips.header),
            part: truncateCell(ambiguousTips.partHeader),
          })}
          detail={t('importer.questions.wholeFile')}
          options={[
            { value: true, label: t('importer.questions.tipsIncluded') },
            { value: false, label: t('importer.questions.tipsSeparate') },
          ]}
          value={choices.isTipTotalConfirmed}
          onChange={(isTotal) => answerTipTotal(ambiguousTips, isTotal)}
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
