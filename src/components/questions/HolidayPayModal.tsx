import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { acceptHolidayPay, declineHolidayPay } from '@/features/pay/application/questionActions';
import type { HolidayPayQuestion } from '@/features/pay/domain/questions/question.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { AnswerSheet } from './AnswerSheet';
import type { QuestionModalProps } from './questionModal.types';

export function HolidayPayModal({
  job,
  question,
  ...sheetProps
}: QuestionModalProps<HolidayPayQuestion>): ReactElement {
  const { t, formatter } = useLocale();
  const services = useServices();
  return (
    <AnswerSheet
      {...sheetProps}
      answers={[
        {
          label: t('questions.holidayPay.accept'),
          save: () => acceptHolidayPay(services, job.id, question),
        },
        {
          label: t('questions.holidayPay.decline'),
          save: () => declineHolidayPay(services, job.id, question),
        },
      ]}
    >
      <AppText variant="amount">
        {formatter.formatMoney(question.amountCents, job.currency)}
      </AppText>
      <AppText>
        {t('questions.holidayPay.explanation', {
          dates: formatter.formatDateRange(question.lookbackRange),
        })}
      </AppText>
    </AnswerSheet>
  );
}
