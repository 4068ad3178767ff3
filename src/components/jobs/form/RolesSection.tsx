import { Fragment, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import type { RoleValues } from '@/features/jobForm/application/jobForm.types';
import { createRoleValues } from '@/features/jobForm/application/jobFormValues';
import { useJobFormContext } from '@/features/jobForm/application/useJobForm';
import { useToday } from '@/services/useClockValue';

import { RoleFields } from './RoleFields';

export function RolesSection(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, getValues } = useJobFormContext();
  const { fields: roles, append, remove, update } = useFieldArray({ control, name: 'roles' });
  const isOnlyRole = roles.filter((role) => !role.archived).length === 1;

  function setRoleArchived(index: number, archived: boolean): void {
    update(index, { ...getValues(`roles.${index}`), archived });
  }

  /** A stored role is archived instead, because its rates may price saved shifts. */
  function removeRole(role: RoleValues, index: number): void {
    if (role.savedRates.length > 0) setRoleArchived(index, true);
    else remove(index);
  }

  function renderRole(role: RoleValues, index: number): ReactElement {
    return role.archived ? (
      <ListRow
        variant="plain"
        title={role.savedRates[0]?.role ?? t('common.mainRole')}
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
      <Button
        variant="text"
        icon="add"
        label={t('jobs.roles.add')}
        onPress={() => append(createRoleValues(today), { focusName: `roles.${roles.length}.name` })}
      />
    </>
  );
}
