import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Records } from '@/database/database.types';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import type { Job } from '@/features/jobs/domain/job.types';
import { analyzeStub } from '@/features/stubs/application/stubQueries';
import { getStubVerdict } from '@/features/stubs/application/stubVerdict';
import { getStubRange } from '@/features/stubs/domain/compareStub';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';

import { RemoveStubButton } from './RemoveStubButton';
import { StubButton } from './StubButton';
import { StubDifferences } from './StubDifferences';

interface StubResultProps {
  job: Job;
  stub: Stub;
}

/** The verdict on a saved stub, with its likely cause and its differences. */
export function StubResult({ job, stub }: StubResultProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const isEditable = useIsFeatureAllowed('pay');
  const analysis = useFocusedRecordQuery(
    useCallback((records: Records) => analyzeStub(job, records, stub), [job, stub]),
  );
  if (!analysis) return <LoadingState />;
  const { comparison, likelyCause } = analysis;

  return (
    <>
      <Notice {...getStubVerdict(job, comparison, likelyCause, locale)} />
      <Card>
        <SectionLabel title={t('stubs.table.title')} detail={t('stubs.table.difference')} />
        <StubDifferences
          comparison={comparison}
          hasOtherPay={Boolean(stub.otherPayCents)}
          currency={job.currency}
        />
        {isEditable ? (
          <StubButton job={job} period={getStubRange(stub)} stub={stub} />
        ) : (
          <RemoveStubButton stubId={stub.id} />
        )}
      </Card>
    </>
  );
}
