import { Fragment, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import type { RoleValues } from '@/features/jobForm/application/jobForm.types';
import { createRoleValues } from '@/features/jobForm/application/jobFormValues';
import { useJobFormContext, useSavedJob } from '@/features/jobForm/application/useJobForm';
import { findRole } from '@/features/jobs/domain/roles';
import { useServices } from '@/services/ServicesContext';

import { RoleFields } from './RoleFields';

export function RolesSection(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const savedJob = useSavedJob();
  const { control, getValues } = useJobFormContext();
  const { fields: roles, append, remove, update } = useFieldArray({ control, name: 'roles' });
  const isOnlyRole = roles.filter((role) => !role.archived).length === 1;

  function setRoleArchived(index: number, archived: boolean): void {
    update(index, { ...getValues(`roles.${index}`), archived });
  }

  /** A stored role is archived instead, because its rates may price saved shifts. */
  function removeRole(role: RoleValues, index: number): void {
    if (savedJob && findRole(savedJob, role.roleId)) setRoleArchived(index, true);
    else remove(index);
  }

  /** A new role starts with the first role's minimum. */
  function addRole(): void {
    const role = createRoleValues(createId(), getValues('roles.0.minimum'));
    append(role, { focusName: `roles.${roles.length}.name` });
  }

  function renderRole(role: RoleValues, index: number): ReactElement {
    return role.archived ? (
      <ListRow
        variant="plain"
        title={role.name || t('common.mainRole')}
        detail={t('jobs.roles.removed')}
        trailing={
          <Button
            variant="text"
            label={t('jobs.restore')}
            onPress={() => setRoleArchived(index, false)}
          />
        }
      />
    ) : (
      <RoleFields
        roleIndex={index}
        isOnlyRole={isOnlyRole}
        onRemove={() => removeRole(role, index)}
      />
    );
  }

  return (
    <>
      <AppText variant="detail" color="textMuted">
        {t('jobs.roles.raiseHint')}
      </AppText>
      {roles.map((role, index) => (
        <Fragment key={role.id}>
          {renderRole(role, index)}
          <Divider />
        </Fragment>
      ))}
      <Button variant="text" icon="add" label={t('jobs.roles.add')} onPress={addRole} />
    </>
  );
}
