import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Row';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { startShift } from '@/features/clock/application/clockActions';
import { describeClockError } from '@/features/clock/application/clockErrorText';
import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';
import { getDefaultRoleId } from '@/features/shifts/domain/defaultRole';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';

import { BackdatedStartPicker } from './BackdatedStartPicker';
import { ClockButton } from './ClockButton';
import { ResumeButton } from './ResumeButton';

export function StartShiftCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave } = useSave();
  const defaultRoleId = useRecordQuery(({ shiftsByMonth }) => getDefaultRoleId(job, shiftsByMonth));
  const [selectedRoleId, setSelectedRoleId] = useState<string>();
  const pickerModal = useModalState();
  const roles = listRoles(job);
  const roleId = roles.find(({ id }) => id === selectedRoleId)?.id ?? defaultRoleId;

  function handleStart(startMs?: number): void {
    pickerModal.close();
    void runSave(async () => {
      const error = await startShift(services, { job, roleId, startMs });
      if (error) showToast('error', describeClockError(error, t));
      else services.playSuccessHaptic();
    });
  }

  return (
    <View style={styles.card}>
      <ClockButton kind="start" label={t('today.startShift')} onPress={handleStart} />
      {roles.length > 1 && (
        <ChipGroup
          label={t('common.role')}
          options={roles.map(({ id, name }) => ({
            value: id,
            label: name ?? t('common.mainRole'),
          }))}
          value={roleId}
          onChange={setSelectedRoleId}
        />
      )}
      <Row wrap justify="space-between" rowGap={0} style={styles.status}>
        <AppText color="textMuted">{t('today.noShiftRunning')}</AppText>
        <Button variant="text" label={t('today.startedAt')} onPress={pickerModal.open} />
      </Row>
      <ResumeButton />
      {pickerModal.isOpen && (
        <BackdatedStartPicker onConfirm={handleStart} onCancel={pickerModal.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, status: { paddingHorizontal: 6 } });
