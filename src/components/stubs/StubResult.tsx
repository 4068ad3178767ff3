import { type ReactElement, useCallback } from 'react';

import { ReimbursementNote } from '@/components/pay/ReimbursementNote';
import { TipTermCard } from '@/components/pay/TipTermCard';
import { Columns } from '@/components/ui/Columns';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Records } from '@/database/database.types';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import type { Job } from '@/features/jobs/domain/job.types';
import { analyzeStub } from '@/features/stubs/application/stubCauses';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';

import { AskPayrollButton } from './AskPayrollButton';
import { ClaimPackButton } from './ClaimPackButton';
import { ComparedPartCard } from './ComparedPartCard';
import { RemoveStubButton } from './RemoveStubButton';
import { StubButton } from './StubButton';
import { StubHoursCard } from './StubHoursCard';
import { StubAnswerRow, StubQuestionCard } from './StubQuestionCard';
import { StubVerdictCard } from './StubVerdictCard';

interface StubResultProps {
  job: Job;
  stub: Stub;
  /** False inside a sheet, which would cover the screen that the button opens. */
  hasClaimPackButton: boolean;
}

/** The verdict on a saved stub, with its differences, their likely causes and what to do next. */
export function StubResult({ job, stub, hasClaimPackButton }: StubResultProps): ReactElement {
  const isEditable = useIsFeatureAllowed('pay');
  const analysis = useFocusedRecordQuery(
    useCallback((records: Records) => analyzeStub(job, records, stub), [job, stub]),
  );
  if (!analysis) return <LoadingState />;
  const { comparison, paycheck } = analysis;
  const { period, tips } = paycheck;
  const isShort = comparison.outcome === 'short';
  const nextQuestion = comparison.questions.find(({ answer }) => answer === undefined);
  const answeredQuestions = comparison.questions.filter(({ answer }) => answer !== undefined);

  return (
    <>
      <StubVerdictCard comparison={comparison} currency={job.currency} />
      {tips.missingTerm && <TipTermCard job={job} period={period} termName={tips.missingTerm} />}
      {!tips.missingTerm && nextQuestion && (
        <StubQuestionCard stub={stub} question={nextQuestion} currency={job.currency} />
      )}
      {comparison.parts.map((part) => (
        <ComparedPartCard key={part.kind} job={job} part={part} analysis={analysis} />
      ))}
      <StubHoursCard comparison={comparison} />
      <ReimbursementNote amountCents={paycheck.reimbursementCents} currency={job.currency} />
      {answeredQuestions.map((question) => (
        <StubAnswerRow key={question.kind} stub={stub} question={question} />
      ))}
      {isShort && <AskPayrollButton analysis={analysis} currency={job.currency} />}
      <Columns>
        {isEditable ? (
          <StubButton job={job} paycheck={paycheck} stub={stub} />
        ) : (
          <RemoveStubButton stubId={stub.id} />
        )}
        {isShort && hasClaimPackButton && <ClaimPackButton jobId={job.id} variant="secondary" />}
      </Columns>
    </>
  );
}
