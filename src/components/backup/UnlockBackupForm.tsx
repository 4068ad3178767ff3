import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { zodResolver } from '@/core/zodResolver';
import { existingPasswordSchema } from '@/features/backup/application/passwordForms';
import type { RestoreFlow } from '@/features/backup/application/useRestoreFlow';

import { BackupProgress } from './BackupProgress';
import { PASSWORD_INPUT_PROPS } from './passwordInputProps';

export function UnlockBackupForm({ flow }: { flow: RestoreFlow }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(existingPasswordSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => flow.submitPassword(password));

  return (
    <>
      {!flow.task.failure && (
        <AppText color="textMuted">{t('backup.restore.passwordPrompt')}</AppText>
      )}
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
      {flow.task.runningName ? (
        <BackupProgress task={flow.task} />
      ) : (
        <Button label={t('backup.restore.unlock')} onPress={submitForm} />
      )}
    </>
  );
}
