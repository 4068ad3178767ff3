import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '@/features/reports/application/partyDetails';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';

const detailsSchema = z.object({ workerName: z.string().trim(), workerAddress: z.string().trim() });

interface WorkerDetailsModalProps {
  details: z.infer<typeof detailsSchema>;
  onClose: () => void;
}

export function WorkerDetailsModal({ details, onClose }: WorkerDetailsModalProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const { runSave, isSaving, saveError } = useSave();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: details,
  });
  const saveDetails = handleSubmit(async (newDetails) => {
    if (await runSave(() => updateSettings(database, newDetails))) onClose();
  });

  return (
    <FormSheet
      title={t('reports.worker.title')}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={saveDetails} />}
    >
      <FormTextField
        control={control}
        name="workerName"
        label={t('reports.worker.name')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="workerAddress"
        label={t('reports.worker.address')}
        hint={t('reports.worker.hint')}
        autoComplete="street-address"
        maxLength={MAX_ADDRESS_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
