import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HolidayList } from '@/components/regions/HolidayList';
import type { HolidayEdits } from '@/features/jobs/domain/holidayEdits';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { saveJobAnswer } from '@/features/pay/application/questionActions';
import type { JobQuestion } from '@/features/pay/domain/questions/question.types';
import { useServices } from '@/services/ServicesContext';
import { getYear } from '@/utils/calendarDate';

import { AnswerSheet } from './AnswerSheet';
import type { QuestionModalProps } from './questionModal.types';

export function HolidayQuestionModal({
  job,
  question,
  ...sheetProps
}: QuestionModalProps<JobQuestion>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [edits, setEdits] = useState<HolidayEdits>();
  const { holidays, specialHolidays, removedHolidays } = job;
  const year = getYear(question.date);

  function confirmYear(storedJob: Job): Job {
    const confirmedHolidayYears = [...(storedJob.confirmedHolidayYears ?? []), year];
    return { ...storedJob, ...edits, confirmedHolidayYears };
  }

  return (
    <AnswerSheet
      {...sheetProps}
      hasChanges={edits !== undefined}
      answers={[
        {
          label: t('questions.holidays.confirm', { year }),
          save: () => saveJobAnswer(services, job.id, confirmYear),
        },
      ]}
    >
      <HolidayList
        region={getTerms(job, question.date)}
        year={year}
        value={edits ?? { holidays, specialHolidays, removedHolidays }}
        onChange={setEdits}
      />
    </AnswerSheet>
  );
}
