import type { ReactElement } from 'react';

import { AnswerCard } from '@/components/pay/AnswerCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSave } from '@/core/useSave';
import { answerStubQuestion } from '@/features/stubs/application/stubActions';
import type { StubQuestion } from '@/features/stubs/domain/comparison.types';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

interface StubQuestionProps {
  stub: Stub;
  question: StubQuestion;
  currency: string;
}

export function StubQuestionCard({ stub, question, currency }: StubQuestionProps): ReactElement {
  const { t, formatter } = useLocale();
  const services = useServices();
  const { kind } = question;
  const amount = formatter.formatMoney(question.amountCents, currency);
  // The affirmative comes first, and for `disputesTips` that is false.
  const answers = kind === 'disputesTips' ? [false, true] : [true, false];
  return (
    <AnswerCard
      key={`${stub.id} ${kind}`}
      question={t(`stubs.questions.${kind}.title`, { amount })}
      detail={t(`stubs.questions.${kind}.detail`, { amount })}
      options={answers.map((value) => ({ value, label: t(`stubs.questions.${kind}.${value}`) }))}
      onSave={(answer) => answerStubQuestion(services, stub, kind, answer)}
    />
  );
}

/** Shows the answer to `question`. A press asks the question again. */
export function StubAnswerRow({
  stub,
  question: { kind, answer = false },
}: Omit<StubQuestionProps, 'currency'>): ReactElement {
  const { t } = useLocale();
  const services = useServices();
  const { runSave } = useSave();
  return (
    <ListRow
      title={t(`stubs.questions.${kind}.${answer}`)}
      detail={t('stubs.changeAnswer')}
      onPress={() => void runSave(() => answerStubQuestion(services, stub, kind, undefined))}
    />
  );
}
