import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateCell } from '@/features/import/domain/cellText';
import type { AmbiguousTotal } from '@/features/import/domain/columnChecks';
import type { ImportChoices } from '@/features/import/domain/importQuestions';

import { QuestionCard } from './QuestionCard';

interface TotalQuestionCardProps {
  total: AmbiguousTotal;
  choiceKey: 'isTipTotalConfirmed' | 'isHoursTotalConfirmed';
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

/** Asks whether one column includes another. If it does not, it is mapped to a field of its own. */
export function TotalQuestionCard({
  total: { header, partHeader, columnIndex, separateField },
  choiceKey,
  choices,
  onChange,
}: TotalQuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const separateMapping = choices.mapping.map((field) =>
    field === choices.mapping[columnIndex] ? separateField : field,
  );
  return (
    <QuestionCard<boolean | undefined>
      label={t('importer.questions.total', {
        total: truncateCell(header),
        part: truncateCell(partHeader),
      })}
      options={[
        { value: true, label: t('importer.questions.partIncluded') },
        { value: false, label: t('importer.questions.partSeparate') },
      ]}
      value={choices[choiceKey]}
      onChange={(isTotal) =>
        onChange(isTotal ? { [choiceKey]: true } : { mapping: separateMapping })
      }
    />
  );
}
