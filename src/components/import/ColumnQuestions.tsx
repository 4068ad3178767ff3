import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { hasAnyField } from '@/features/import/domain/columnMapping';
import { TIP_FIELDS } from '@/features/import/domain/importFields';

import { QuestionCard } from './QuestionCard';
import type { QuestionsProps } from './questions.types';
import { TotalQuestionCard } from './TotalQuestionCard';

/** Asks what a column holds. An answer that gives it another field shows under Columns. */
export function ColumnQuestions({
  preview: { question, ambiguousDuration, ambiguousTips, ambiguousOvertime },
  choices,
  onChange,
}: QuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { mapping } = choices;

  if (question === 'dateColumn' || question === 'timeColumn') {
    const noHoursAction = {
      label: t('importer.questions.noHours'),
      onPress: () => onChange({ hasNoHours: true }),
    };
    return (
      <Notice
        tone="caution"
        title={t(`importer.questions.${question}.title`)}
        message={t(`importer.questions.${question}.message`)}
        actions={
          question === 'timeColumn' && hasAnyField(mapping, TIP_FIELDS)
            ? [noHoursAction]
            : undefined
        }
      />
    );
  }
  return (
    <>
      {ambiguousDuration !== undefined && (
        <QuestionCard<boolean | undefined>
          label={t('importer.questions.durationUnit', { text: ambiguousDuration })}
          options={[
            { value: false, label: t('importer.questions.minutes') },
            { value: true, label: t('importer.fields.hours') },
          ]}
          value={choices.isHoursUnitConfirmed}
          onChange={(isHours) =>
            onChange(
              isHours
                ? { isHoursUnitConfirmed: true }
                : { mapping: mapping.map((field) => (field === 'hours' ? 'minutes' : field)) },
            )
          }
        />
      )}
      {ambiguousTips && (
        <TotalQuestionCard
          total={ambiguousTips}
          choiceKey="isTipTotalConfirmed"
          choices={choices}
          onChange={onChange}
        />
      )}
      {ambiguousOvertime && (
        <TotalQuestionCard
          total={ambiguousOvertime}
          choiceKey="isHoursTotalConfirmed"
          choices={choices}
          onChange={onChange}
        />
      )}
    </>
  );
}
