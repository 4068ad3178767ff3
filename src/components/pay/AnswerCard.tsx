import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useSave } from '@/core/useSave';
import { SPACING } from '@/theme/metrics';

interface AnswerCardProps<Value> extends Pick<ChoiceProps<Value>, 'options'> {
  question: string;
  detail: string;
  onSave: (answer: Value) => Promise<void>;
}

/** Asks one question. Saving is a step of its own, so a double tap cannot answer the next one. */
export function AnswerCard<Value>({
  question,
  detail,
  options,
  onSave,
}: AnswerCardProps<Value>): ReactElement | null {
  const { t } = useTranslation();
  const { runSave, isSaving } = useSave();
  const [answer, setAnswer] = useState<Value>();
  const isVisible = useNoticeSlot('answerCard', true);
  if (!isVisible) return null;
  return (
    <Card>
      <AppText role="heading" variant="value">
        {question}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {detail}
      </AppText>
      <RadioGroup<Value | undefined>
        label={question}
        options={options}
        value={answer}
        onChange={setAnswer}
        gap={SPACING.small}
      />
      {answer !== undefined && (
        <Button
          label={t('paycheck.saveAnswer')}
          isLoading={isSaving}
          onPress={() => void runSave(() => onSave(answer))}
        />
      )}
    </Card>
  );
}
