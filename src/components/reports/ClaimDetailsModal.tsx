import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import type { Job } from '@/features/jobs/domain/job.types';
import {
  claimDetailsSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  saveClaimDetails,
} from '@/features/reports/application/partyDetails';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

interface ClaimDetailsModalProps {
  job: Job;
  /** Called after a save or a skip. */
  onContinue: () => void;
  onClose: () => void;
}

/** Asks for whichever of the worker's name and the employer's address is missing. */
export function ClaimDetailsModal({
  job,
  onContinue,
  onClose,
}: ClaimDetailsModalProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const workerName = useRecords(({ settings }) => settings.workerName ?? '');
  const { runSave, isSaving, saveError } = useSave();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(claimDetailsSchema),
    defaultValues: { workerName, employerAddress: job.employerAddress ?? '' },
  });
  const saveDetails = handleSubmit(async (details) => {
    if (await runSave(() => saveClaimDetails(database, job.id, details))) onContinue();
  });

  return (
    <FormSheet
      title={t('reports.claim.details.title')}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={
        formState.isDirty ? (
          <Button
            label={t('reports.claim.details.save')}
            isLoading={isSaving}
            onPress={saveDetails}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('reports.claim.details.skip')}
            onPress={onContinue}
          />
        )
      }
    >
      <AppText color="textMuted">{t('reports.claim.details.message')}</AppText>
      {!workerName && (
        <FormTextField
          control={control}
          name="workerName"
          label={t('reports.claim.details.workerName')}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      {!job.employerAddress && (
        <FormTextField
          control={control}
          name="employerAddress"
          label={t('reports.claim.details.employerAddress')}
          maxLength={MAX_ADDRESS_LENGTH}
          multiline
        />
      )}
    </FormSheet>
  );
}
