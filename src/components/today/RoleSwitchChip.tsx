import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { useModalState } from '@/components/ui/useModalState';
import { useSave } from '@/core/useSave';
import { setRunningRole } from '@/features/clock/application/clockActions';
import { getCurrentRoleId } from '@/features/clock/domain/runningShift';
import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName, listRoles } from '@/features/jobs/domain/roles';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useServices } from '@/services/ServicesContext';

export function RoleSwitchChip({ shift, job }: { shift: RunningShift; job: Job }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave } = useSave();
  const modal = useModalState();
  const roleId = getCurrentRoleId(shift);
  const roleName = getRoleName(job, roleId) ?? t('common.mainRole');
  return (
    <>
      <Chip
        label={roleName}
        accessibilityLabel={`${t('today.switchRole')}, ${roleName}`}
        trailingIcon="swap-horizontal"
        onPress={modal.open}
      />
      {modal.isOpen && (
        <ChoiceSheet
          label={t('today.switchRole')}
          options={listRoles(job).map(({ id, name }) => ({
            value: id,
            label: name ?? t('common.mainRole'),
          }))}
          value={roleId}
          onChange={(newRoleId) => void runSave(() => setRunningRole(services, newRoleId))}
          onClose={modal.close}
        />
      )}
    </>
  );
}
