import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormFields';
import { Button } from '@/components/ui/Button';
import { zodResolver } from '@/core/zodResolver';
import { existingPasswordSchema } from '@/features/backup/application/passwordForms';
import type { BackupTask } from '@/features/backup/application/useBackupTask';

import { BackupProgress } from './BackupProgress';
import { PASSWORD_INPUT_PROPS } from './passwordInputProps';

interface ExistingPasswordFormProps {
  task: BackupTask;
  submitLabel: string;
  onSubmit: (password: string) => Promise<void>;
}

export function ExistingPasswordForm({
  task,
  submitLabel,
  onSubmit,
}: ExistingPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(existingPasswordSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => onSubmit(password));

  return (
    <>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        autoFocus
        control={control}
        name="password"
        label={t('backup.password.label')}
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {task.runningName ? (
        <BackupProgress task={task} />
      ) : (
        <Button label={submitLabel} onPress={submitForm} />
      )}
    </>
  );
}
