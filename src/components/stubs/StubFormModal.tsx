import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField, FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { PhotoField } from '@/components/photos/PhotoField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import type { Job } from '@/features/jobs/domain/job.types';
import { usePhotoList } from '@/features/photos/application/usePhotoList';
import { saveStub } from '@/features/stubs/application/stubActions';
import { createStubFormSchema, toStubFormValues } from '@/features/stubs/application/stubForm';
import type { Paycheck } from '@/features/stubs/domain/paycheck.types';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';

import { RemoveStubButton } from './RemoveStubButton';
import { IncludedAmountFields, RemainingWagesRow } from './StubAmountFields';

export interface StubFormProps {
  job: Job;
  paycheck: Paycheck;
  stub?: Stub;
}

export function StubFormModal({
  job,
  paycheck,
  stub,
  onClose,
}: StubFormProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const { runSave, isSaving, saveError } = useSave();
  const { period } = paycheck;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createStubFormSchema(period, stub)),
    defaultValues: toStubFormValues(stub, formatter),
  });
  const [initialPhotos] = useState(stub?.photos ?? []);
  const [photos, setPhotos] = useState(initialPhotos);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  // The next launch deletes the file of a photo that is removed or never saved.
  const photoList = usePhotoList({
    photos,
    updatePhotos: setPhotos,
    onBusyChange: setIsAddingPhotos,
  });
  const fieldProps = { control, job, paycheck, stub };

  const submitForm = handleSubmit(async (amounts) => {
    if (!(await runSave(() => saveStub(services, job.id, period, { ...amounts, photos })))) return;
    services.playSuccessHaptic();
    onClose();
  });

  return (
    <FormSheet
      title={t(stub ? 'stubs.edit' : 'stubs.compare')}
      hasChanges={formState.isDirty || isAddingPhotos || photos !== initialPhotos}
      error={saveError}
      onClose={onClose}
      footer={
        <>
          <RemainingWagesRow {...fieldProps} />
          <Button
            label={t('common.save')}
            isLoading={isSaving}
            disabled={isAddingPhotos}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText color="textMuted">
        {t('stubs.form.period', { dates: formatter.formatDateRange(period, today) })}
      </AppText>
      {period.end > today && <Notice tone="caution" message={t('stubs.form.openPeriod')} />}
      <FormMoneyField
        control={control}
        name="gross"
        autoFocus={!stub}
        currency={job.currency}
        label={t('stubs.form.gross')}
      />
      <IncludedAmountFields {...fieldProps} />
      <SectionLabel title={t('stubs.form.more')} detail={t('stubs.form.optional')} />
      <Columns>
        <FormTextField
          control={control}
          name="hours"
          keyboardType="numbers-and-punctuation"
          label={t('stubs.form.hours')}
        />
        <FormTextField
          control={control}
          name="overtimeHours"
          keyboardType="numbers-and-punctuation"
          label={t('stubs.form.overtime')}
        />
      </Columns>
      <AppText variant="detail" color="textMuted">
        {t('stubs.form.hoursHint')}
      </AppText>
      <FormMoneyField
        control={control}
        name="net"
        placeholder=""
        currency={job.currency}
        label={t('stubs.form.net')}
        hint={t('stubs.form.netHint')}
      />
      <PhotoField
        photoList={photoList}
        detail={t('photos.addStubDetail')}
        isBusy={isAddingPhotos}
      />
      {stub && <RemoveStubButton stubId={stub.id} />}
    </FormSheet>
  );
}
