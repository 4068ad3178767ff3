import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { saveJobAnswer } from '@/features/pay/application/questionActions';
import {
  applyMidnightWorkday,
  confirmWorkday,
} from '@/features/pay/domain/questions/timeQuestions';
import { useServices } from '@/services/ServicesContext';

import { AnswerSheet } from './AnswerSheet';
import type { QuestionModalProps } from './questionModal.types';

export function WorkdayModal({ job, title, onClose }: QuestionModalProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();

  function openJobForm(): void {
    onClose();
    navigation.navigate('JobForm', { jobId: job.id, openSection: 'workweek' });
  }

  return (
    <AnswerSheet
      title={title}
      onClose={onClose}
      answers={[
        {
          label: t('questions.workday.accept'),
          save: () => saveJobAnswer(services, job.id, applyMidnightWorkday),
        },
        {
          label: t('questions.workday.decline'),
          save: () => saveJobAnswer(services, job.id, confirmWorkday),
        },
      ]}
      secondaryAction={
        <Button variant="text" label={t('questions.workday.other')} onPress={openJobForm} />
      }
    >
      <AppText>{t('questions.workday.explanation')}</AppText>
    </AnswerSheet>
  );
}
