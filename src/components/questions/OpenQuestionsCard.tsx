import { type ReactElement, useCallback, useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { listOpenQuestions } from '@/features/pay/application/openQuestions';
import { describeQuestion } from '@/features/pay/application/questionText';
import type { OpenQuestion } from '@/features/pay/domain/questions/question.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import type { DateRange } from '@/utils/calendarDate';

import { QuestionModal } from './QuestionModal';

/** Lists what can change the pay of `period` and that only the user knows. */
export function OpenQuestionsCard({ job, period }: { job: Job; period: DateRange }): ReactElement {
  const { t, formatter } = useLocale();
  const today = useToday();
  const [selectedQuestion, setSelectedQuestion] = useState<OpenQuestion>();
  const openQuestions = useFocusedRecordQuery(
    useCallback((records: Records) => listOpenQuestions(job, records, period), [job, period]),
  );
  // Holiday pay has no final amount until the days that it averages are over.
  const questions = (openQuestions ?? []).filter(
    (question) => question.kind !== 'holidayPay' || question.lookbackRange.end < today,
  );
  const isVisible = useNoticeSlot('openQuestions', questions.length > 0);
  const textContext = { t, formatter, currency: job.currency };

  function renderQuestion(question: OpenQuestion): ReactElement {
    const text = describeQuestion(question, textContext);
    return (
      <ListRow
        key={text.title}
        variant="plain"
        {...text}
        onPress={() => setSelectedQuestion(question)}
      />
    );
  }

  return (
    <>
      {isVisible && (
        <ListGroup title={t('questions.title')}>{questions.map(renderQuestion)}</ListGroup>
      )}
      {selectedQuestion && (
        <QuestionModal
          job={job}
          question={selectedQuestion}
          title={describeQuestion(selectedQuestion, textContext).title}
          onClose={() => setSelectedQuestion(undefined)}
        />
      )}
    </>
  );
}
