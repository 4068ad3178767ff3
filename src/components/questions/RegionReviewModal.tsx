import { type ReactElement, useState } from 'react';

import { RegionModal } from '@/components/regions/RegionModal';
import { VariantModal } from '@/components/regions/VariantModal';
import { useSave } from '@/core/useSave';
import { getTerms } from '@/features/jobs/domain/terms';
import { saveJobAnswer } from '@/features/pay/application/questionActions';
import type { JobQuestion } from '@/features/pay/domain/questions/question.types';
import {
  applyRegionReview,
  getRegionAnswers,
} from '@/features/pay/domain/questions/regionQuestion';
import {
  answerOptionQuestion,
  isRegionMissing,
  type RegionAnswers,
  selectRegion,
  selectVariant,
} from '@/features/regions/domain/regionAnswers';
import { findOptionQuestion } from '@/features/regions/domain/regionQuestions';
import { useServices } from '@/services/ServicesContext';

import { OptionQuestionModal } from './OptionQuestionModal';
import type { QuestionModalProps } from './questionModal.types';

/** Asks in turn for the state, the variant and the option that the job lacks, then saves them. */
export function RegionReviewModal({
  job,
  question,
  onClose,
}: QuestionModalProps<JobQuestion>): ReactElement {
  const services = useServices();
  const { runSave } = useSave();
  const { ruleSetId, tipped } = getTerms(job, question.date);
  const [answers, setAnswers] = useState(() => getRegionAnswers(job, question.date));
  const terms = { ...answers, tipped };
  const optionQuestion = findOptionQuestion(answers.ruleSetId);

  function saveAnswers(finalAnswers: RegionAnswers): Promise<void> {
    return saveJobAnswer(services, job.id, (storedJob) =>
      applyRegionReview(storedJob, ruleSetId, finalAnswers),
    );
  }

  async function submitStep(newAnswers: RegionAnswers): Promise<void> {
    if (newAnswers.needsRegionReview || newAnswers.needsOptionAnswer) {
      setAnswers(newAnswers);
      return;
    }
    // The sheet closes after a failure too, because it would cover the error's toast.
    await runSave(() => saveAnswers(newAnswers));
    onClose();
  }

  if (isRegionMissing(answers)) {
    return (
      <RegionModal
        terms={terms}
        isPreselected={false}
        currency={job.currency}
        onSelect={(region) => submitStep(selectRegion(answers, region))}
        onClose={onClose}
      />
    );
  }
  if (answers.needsRegionReview || !optionQuestion) {
    return (
      <VariantModal
        terms={terms}
        onSelect={(variantId) => submitStep(selectVariant(answers, variantId))}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionQuestionModal
      question={optionQuestion}
      onSave={(answer) => saveAnswers(answerOptionQuestion(answers, optionQuestion, answer))}
      onClose={onClose}
    />
  );
}
