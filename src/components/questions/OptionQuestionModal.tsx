import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { RadioGroup } from '@/components/ui/RadioGroup';
import type { OptionQuestion } from '@/features/regions/domain/regionQuestions';

import { AnswerSheet } from './AnswerSheet';

interface OptionQuestionModalProps {
  question: OptionQuestion;
  onSave: (answer: boolean) => Promise<void>;
  onClose: () => void;
}

export function OptionQuestionModal({
  question: { option },
  onSave,
  onClose,
}: OptionQuestionModalProps): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<boolean>();
  const title = t(`regions.optionQuestions.${option}`);
  return (
    <AnswerSheet
      title={title}
      onClose={onClose}
      canAnswer={answer !== undefined}
      answers={[{ label: t('common.save'), save: () => onSave(answer === true) }]}
    >
      <AppText>{t(`questions.region.explanations.${option}`)}</AppText>
      <RadioGroup<boolean | undefined>
        label={title}
        options={[
          { value: true, label: t('jobs.yes') },
          { value: false, label: t('jobs.no') },
        ]}
        value={answer}
        onChange={setAnswer}
      />
    </AnswerSheet>
  );
}
