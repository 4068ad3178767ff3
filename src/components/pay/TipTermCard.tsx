import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '@/features/jobs/domain/job.types';
import { saveTipTerm } from '@/features/stubs/application/tipTermActions';
import type { TipTermName } from '@/features/stubs/domain/periodTips';
import { useServices } from '@/services/ServicesContext';
import type { DateRange } from '@/utils/calendarDate';

import { AnswerCard } from './AnswerCard';

const ANSWERS = {
  tipPaymentMethod: ['paycheck', 'afterShift'],
  tipOutSource: ['cardTips', 'cash'],
} as const;

interface TipTermCardProps {
  job: Job;
  period: DateRange;
  termName: TipTermName;
}

export function TipTermCard({ job, period, termName }: TipTermCardProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <AnswerCard
      key={`${job.id} ${termName}`}
      question={t(`paycheck.tipTerms.${termName}`)}
      detail={t('paycheck.tipTerms.detail')}
      options={ANSWERS[termName].map((value) => ({
        value,
        label: t(`paycheck.tipTerms.answers.${value}`),
      }))}
      onSave={(value) => saveTipTerm(services, job.id, { period, name: termName, value })}
    />
  );
}
