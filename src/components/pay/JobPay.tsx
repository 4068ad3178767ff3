import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { JobFilter } from '@/components/jobs/JobFilter';
import { TabLayout, TabScrollView } from '@/components/layout/TabLayout';
import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { StubHistoryRow } from '@/components/stubs/StubHistoryRow';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Row } from '@/components/ui/Row';
import type { Job } from '@/features/jobs/domain/job.types';
import { getRequiredRange } from '@/features/pay/application/payQueries';
import { listJobStubs } from '@/features/stubs/domain/stubPeriods';
import { useDamagedMonths, useRecords } from '@/services/useRecords';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';

import { PeriodPay } from './PeriodPay';
import { PeriodSelector } from './PeriodSelector';

interface JobPayProps {
  job: Job;
  period: DateRange;
  /** The route params. Each navigation replaces them, and so returns to the top. */
  selection: object | undefined;
  onChangeJob: (jobId: string) => void;
  onChangeDate: (date: CalendarDate) => void;
}

export function JobPay({
  job,
  period,
  selection,
  onChangeJob,
  onChangeDate,
}: JobPayProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const hasSeveralJobs = useRecords(({ jobs }) => jobs.length > 1);
  const stubCount = useRecords(({ stubs }) => listJobStubs(stubs, job.id).length);
  const damagedMonths = useDamagedMonths(getRequiredRange(job, period));

  // The total of another period and the verdict on a new stub both appear at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [period.start, stubCount, selection]);

  return (
    <TabLayout
      title={t('common.tabs.Pay')}
      headerAccessory={<PeriodSelector period={period} onChange={onChangeDate} />}
    >
      <TabScrollView ref={scrollRef}>
        {hasSeveralJobs && (
          <Row>
            <JobFilter groupOptions={[]} value={job.id} onChange={onChangeJob} />
          </Row>
        )}
        <MissingShiftsNotice months={damagedMonths} />
        <PeriodPay job={job} period={period} />
        <StubHistoryRow job={job} />
        <Disclaimer />
      </TabScrollView>
    </TabLayout>
  );
}
