import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useModalState } from '@/components/ui/useModalState';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { startShift } from '@/features/clock/application/clockActions';
import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';
import { getDefaultRoleId } from '@/features/shifts/domain/defaultRole';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';

import { BackdatedStartPicker } from './BackdatedStartPicker';
import { ClockButton } from './ClockButton';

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
      if (error) showToast('error', t(`today.errors.${error}`));
      else services.playSuccessHaptic();
    });
  }

  return (
    <Card>
      <AppText color="textMuted" align="center">
        {t('today.noShiftRunning')}
      </AppText>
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
      <Button variant="text" label={t('today.startedAt')} onPress={pickerModal.open} />
      {pickerModal.isOpen && (
        <BackdatedStartPicker onConfirm={handleStart} onCancel={pickerModal.close} />
      )}
    </Card>
  );
}
