import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityNotices } from '@/components/activity/ActivityNotices';
import { TimerOffNotice } from '@/components/activity/TimerOffNotice';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { FreeJobNotice } from '@/components/billing/FreeJobNotice';
import { DraftRecoveryNotice } from '@/components/editor/DraftRecoveryNotice';
import { TabScrollView } from '@/components/layout/TabLayout';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { DamagedDataNotice } from '@/components/storage/DamagedDataNotice';
import { QuickActions } from '@/components/today/QuickActions';
import { RecentShifts } from '@/components/today/RecentShifts';
import { RunningShiftCard } from '@/components/today/RunningShiftCard';
import { StartShiftCard } from '@/components/today/StartShiftCard';
import { TodayHeader } from '@/components/today/TodayHeader';
import { WeekCard } from '@/components/today/WeekCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { NoticeSlotProvider } from '@/components/ui/NoticeSlot';
import { useActiveJob, useJob } from '@/features/jobs/application/useJobs';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runningShift = useRecords((records) => records.runningShift);
  const activeJob = useActiveJob();
  const job = useJob(runningShift?.jobId) ?? activeJob;

  function renderClock(): ReactElement {
    if (runningShift) return <RunningShiftCard key={runningShift.id} shift={runningShift} />;
    if (job) return <StartShiftCard key={job.id} job={job} />;
    return (
      <EmptyState
        icon="briefcase-outline"
        title={t('today.noActiveJob')}
        action={{ label: t('today.manageJobs'), onPress: () => navigation.navigate('Jobs') }}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <TodayHeader job={job} />
      <TabScrollView>
        <NoticeSlotProvider>
          <DamagedDataNotice />
          <ActivityNotices />
          <DraftRecoveryNotice />
          <FreeJobNotice />
          <FadeIn>{renderClock()}</FadeIn>
          <TimerOffNotice />
          <ReminderOffer />
          {job && (
            <FadeIn index={1}>
              <WeekCard job={job} />
            </FadeIn>
          )}
          <FadeIn index={2}>
            <QuickActions />
          </FadeIn>
          <FadeIn index={3}>
            <RecentShifts />
          </FadeIn>
          <BackupReminder />
        </NoticeSlotProvider>
      </TabScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, gap: SPACING.gap } });
