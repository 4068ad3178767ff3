import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { zodResolver } from '@/core/zodResolver';
import { setBackupPassword } from '@/features/backup/application/backupKeyCache';
import { newPasswordSchema } from '@/features/backup/application/passwordForms';
import { useBackupTask } from '@/features/backup/application/useBackupTask';
import type { BackupKey } from '@/features/backup/domain/backupKey';
import { useServices } from '@/services/ServicesContext';

import { BackupProgress } from './BackupProgress';
import { PASSWORD_INPUT_PROPS } from './passwordInputProps';

interface NewPasswordModalProps {
  onSaved: (key: BackupKey) => void;
  onClose: () => void;
}

export function NewPasswordModal({ onSaved, onClose }: NewPasswordModalProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const task = useBackupTask();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '', confirmation: '' },
  });
  const isRunning = task.runningName !== undefined;
  const submitForm = handleSubmit(async ({ password }) => {
    const key = await task.runTask('derivingKey', (options) =>
      setBackupPassword(services, password, options),
    );
    if (key) onSaved(key);
  });

  return (
    <FormSheet
      title={t('backup.password.title')}
      hasChanges={formState.isDirty}
      error={task.failure && t('backup.password.failed')}
      onClose={onClose}
      footer={
        isRunning ? (
          <BackupProgress task={task} />
        ) : (
          <Button label={t('backup.password.confirm')} onPress={submitForm} />
        )
      }
    >
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        autoFocus
        control={control}
        name="password"
        label={t('backup.password.label')}
        hint={t('backup.password.tooShort')}
        autoComplete="new-password"
        readOnly={isRunning}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="confirmation"
        label={t('backup.password.repeat')}
        autoComplete="new-password"
        readOnly={isRunning}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Notice tone="caution" message={t('backup.password.warning')} />
    </FormSheet>
  );
}
