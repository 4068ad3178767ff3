import { type ReactElement, useCallback } from 'react';

import { OpenQuestionsCard } from '@/components/questions/OpenQuestionsCard';
import { StubButton } from '@/components/stubs/StubButton';
import { StubResult } from '@/components/stubs/StubResult';
import { AppText } from '@/components/ui/AppText';
import { FadeIn } from '@/components/ui/FadeIn';
import { LoadingState } from '@/components/ui/LoadingState';
import { NoticeSlotProvider } from '@/components/ui/NoticeSlot';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPeriodPay } from '@/features/stubs/application/paycheckQueries';
import { useLocale } from '@/i18n/LocaleProvider';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import type { DateRange } from '@/utils/calendarDate';

import { EmptyPeriod } from './EmptyPeriod';
import { PayBreakdownCard } from './PayBreakdownCard';
import { PaySummaryCard } from './PaySummaryCard';
import { ReimbursementNote } from './ReimbursementNote';
import { ShortfallNotice } from './ShortfallNotice';
import { TipTermCard } from './TipTermCard';
import { WeekSubtotalsCard } from './WeekSubtotalsCard';

interface PeriodPayProps {
  job: Job;
  period: DateRange;
}

/** Leads with the verdict on the period's stub, or with the expected paycheck until there is one. */
export function PeriodPay({ job, period }: PeriodPayProps): ReactElement {
  const { t, formatter } = useLocale();
  const pay = useFocusedRecordQuery(
    useCallback(
      (records: Records) => ({ ...getPeriodPay(job, records, period), records }),
      [job, period],
    ),
  );
  if (!pay) return <LoadingState />;

  const { paycheck, takeHome, stub, roundingEffectCents, records } = pay;
  const { wages, tips, payday } = paycheck;

  if (paycheck.isEmpty && !stub) {
    return (
      <>
        <OpenQuestionsCard job={job} period={period} />
        <EmptyPeriod job={job} period={period} />
      </>
    );
  }
  return (
    <NoticeSlotProvider>
      <FadeIn>
        {stub ? (
          <StubResult hasClaimPackButton job={job} stub={stub} />
        ) : (
          <PaySummaryCard job={job} paycheck={paycheck} takeHome={takeHome} />
        )}
        {!stub && tips.missingTerm && (
          <TipTermCard job={job} period={period} termName={tips.missingTerm} />
        )}
        <OpenQuestionsCard job={job} period={period} />
      </FadeIn>
      <FadeIn index={1}>
        {stub && (
          <SectionLabel
            title={t('paycheck.expected', { date: formatter.formatDate(payday, 'monthDay') })}
          />
        )}
        {!stub && wages.shortfallCents > 0 && <ShortfallNotice job={job} breakdown={wages} />}
        <PayBreakdownCard
          job={job}
          paycheck={paycheck}
          records={records}
          roundingEffectCents={roundingEffectCents}
        />
        {tips.takenHomeCents > 0 && (
          <AppText variant="detail" color="textMuted" align="center">
            {t('paycheck.takenHome', {
              amount: formatter.formatMoney(tips.takenHomeCents, job.currency),
            })}
          </AppText>
        )}
        {!stub && (
          <ReimbursementNote amountCents={paycheck.reimbursementCents} currency={job.currency} />
        )}
        {!stub && <StubButton job={job} paycheck={paycheck} />}
        {wages.weeks.length > 1 && (
          <WeekSubtotalsCard weeks={wages.weeks} currency={job.currency} />
        )}
      </FadeIn>
    </NoticeSlotProvider>
  );
}
