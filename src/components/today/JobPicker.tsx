import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RadioRow } from '@/components/ui/RadioRow';
import { useSave } from '@/core/useSave';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import { useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

interface JobPickerProps {
  selectedJobId: string | undefined;
  onClose: () => void;
}

export function JobPicker({ selectedJobId, onClose }: JobPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { runSave } = useSave();
  const { runWithAccess } = useFeatureAccess('multipleJobs');
  const jobs = useRecords((records) => records.jobs);
  const isShiftRunning = useRecords(({ runningShift }) => runningShift !== null);
  const usableJobs = useUsableJobs();

  function selectJob(job: Job): void {
    onClose();
    void runSave(() => updateSettings(database, { activeJobId: job.id }));
  }

  function renderJob(job: Job): ReactElement {
    const isLocked = !usableJobs.includes(job);
    return (
      <RadioRow
        key={job.id}
        icon="briefcase-outline"
        title={job.name}
        detail={job.employer}
        isLocked={isLocked}
        isSelected={job.id === selectedJobId}
        onPress={() => (isLocked ? runWithAccess(() => selectJob(job)) : selectJob(job))}
      />
    );
  }

  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {isShiftRunning ? (
        <AppText variant="detail" color="textMuted" align="center">
          {t('today.endToSwitchJob')}
        </AppText>
      ) : (
        jobs.filter((job) => !job.archived).map(renderJob)
      )}
      <Button
        variant="text"
        label={t('today.manageJobs')}
        onPress={() => {
          onClose();
          navigation.navigate('Jobs');
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 300 },
  content: { gap: SPACING.small, paddingTop: SPACING.gap },
});
