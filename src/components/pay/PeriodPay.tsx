import { type ReactElement, useCallback, useState } from 'react';

import { OpenQuestionsCard } from '@/components/questions/OpenQuestionsCard';
import { StubButton } from '@/components/stubs/StubButton';
import { StubResult } from '@/components/stubs/StubResult';
import { FadeIn } from '@/components/ui/FadeIn';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { hasRounding } from '@/features/jobs/domain/terms';
import {
  explainGross,
  explainPayLine,
  explainRounding,
  type PayExplanation,
} from '@/features/pay/application/payExplanations';
import { getPeriodPay } from '@/features/pay/application/payQueries';
import { isStubForPeriod } from '@/features/stubs/domain/stubPeriods';
import { useLocale } from '@/i18n/LocaleProvider';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import type { DateRange } from '@/utils/calendarDate';

import { EmptyPeriod } from './EmptyPeriod';
import { PayBreakdownCard } from './PayBreakdownCard';
import { PayExplanationModal } from './PayExplanationModal';
import { PaySummaryCard } from './PaySummaryCard';
import { ShortfallNotice } from './ShortfallNotice';
import { WeekSubtotalsCard } from './WeekSubtotalsCard';

interface PeriodPayProps {
  job: Job;
  period: DateRange;
}

export function PeriodPay({ job, period }: PeriodPayProps): ReactElement {
  const locale = useLocale();
  const stub = useRecords(({ stubs }) =>
    stubs.find((item) => isStubForPeriod(item, job.id, period)),
  );
  const [explanation, setExplanation] = useState<PayExplanation>();
  const pay = useFocusedRecordQuery(
    useCallback(
      (records: Records) => ({ ...getPeriodPay(job, records, period), records }),
      [job, period],
    ),
  );
  if (!pay) return <LoadingState />;

  const { earnings, breakdown, insights, cardTipsCents, records } = pay;
  const { grossCents, weeks } = breakdown;
  const { roundingEffectCents } = insights;
  const context = { job, records, period, locale };

  if (earnings.shiftCount === 0 && earnings.workedMinutes === 0 && !stub) {
    return <EmptyPeriod job={job} period={period} />;
  }
  return (
    <>
      <FadeIn>
        <PaySummaryCard job={job} period={period} earnings={earnings} />
        {breakdown.shortfallCents > 0 && <ShortfallNotice job={job} breakdown={breakdown} />}
        {stub && <StubResult job={job} stub={stub} />}
        <OpenQuestionsCard job={job} period={period} />
      </FadeIn>
      <FadeIn index={1}>
        <PayBreakdownCard
          currency={job.currency}
          breakdown={breakdown}
          roundingEffectCents={hasRounding(job, period) ? roundingEffectCents : undefined}
          cardTipsCents={cardTipsCents}
          onPressLine={(line) => setExplanation(explainPayLine(line, context))}
          onPressGross={() => setExplanation(explainGross(grossCents, context))}
          onPressRounding={() =>
            setExplanation(explainRounding(grossCents, roundingEffectCents, context))
          }
        />
      </FadeIn>
      <FadeIn index={2}>
        {!stub && <StubButton job={job} period={period} />}
        {weeks.length > 1 && <WeekSubtotalsCard weeks={weeks} currency={job.currency} />}
      </FadeIn>
      {explanation && (
        <PayExplanationModal explanation={explanation} onClose={() => setExplanation(undefined)} />
      )}
    </>
  );
}
