import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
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
  const navigation = useNavigation();
  const dates = formatter.formatDateRange(question.lookbackRange);
  const declineAnswer = {
    label: t('questions.holidayPay.decline'),
    save: () => declineHolidayPay(services, job.id, question),
  };

  function openPayItemEditor(): void {
    sheetProps.onClose();
    navigation.navigate('PayItemEditor', { jobId: job.id, date: question.date });
  }

  if (question.amountCents === 0) {
    return (
      <AnswerSheet {...sheetProps} answers={[declineAnswer]}>
        <AppText>{t('questions.holidayPay.explanationWithoutAmount')}</AppText>
        <Button
          variant="secondary"
          label={t('questions.holidayPay.enterAmount')}
          onPress={openPayItemEditor}
        />
      </AnswerSheet>
    );
  }
  return (
    <AnswerSheet
      {...sheetProps}
      answers={[
        {
          label: t('questions.holidayPay.accept'),
          save: () => acceptHolidayPay(services, job.id, question),
        },
        declineAnswer,
      ]}
    >
      <AppText variant="amount">
        {formatter.formatMoney(question.amountCents, job.currency)}
      </AppText>
      <AppText>{t('questions.holidayPay.explanation', { dates })}</AppText>
      {question.isLogShort && (
        <Notice tone="caution" message={t('questions.holidayPay.shortLog')} />
      )}
    </AnswerSheet>
  );
}
