import { type ReactElement, useRef } from 'react';
import { type FieldErrors, FormProvider, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { UnsavedChangesGuard } from '@/components/forms/UnsavedChangesGuard';
import { BasicFields } from '@/components/jobs/form/BasicFields';
import { JobSections } from '@/components/jobs/form/JobSections';
import { LowerMinimumModal } from '@/components/jobs/form/LowerMinimumModal';
import { PayChangeModal } from '@/components/jobs/form/PayChangeModal';
import { RegionChangeNotice } from '@/components/jobs/form/RegionChangeNotice';
import { useOpenSections } from '@/components/jobs/form/useOpenSections';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/core/toast';
import type { JobFormValues } from '@/features/jobForm/application/jobForm.types';
import {
  listDefaultSections,
  listInvalidSections,
} from '@/features/jobForm/application/jobSections';
import { useJobForm } from '@/features/jobForm/application/useJobForm';
import { useJobSave } from '@/features/jobForm/application/useJobSave';
import type { JobDraft } from '@/features/jobForm/domain/jobDraft';
import { useJob } from '@/features/jobs/application/useJobs';
import type { RootScreenProps } from '@/navigation/navigation.types';

export function JobFormScreen({ route }: RootScreenProps<'JobForm'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, openSection } = route.params;
  const savedJob = useJob(jobId);
  const form = useJobForm(savedJob);
  const { submitDraft, payChangePrompt, lowerMinimumPrompt, isSaving, isSaved } =
    useJobSave(savedJob);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const initialSections = openSection ? [openSection] : listDefaultSections(savedJob);
  // Scrolling to `rates` would hide the hourly rate, which is above the sections.
  const scrollTarget = openSection === 'rates' ? undefined : openSection;
  const sections = useOpenSections(scrollRef, initialSections, scrollTarget);
  const lowerMinimumModal = lowerMinimumPrompt && <LowerMinimumModal {...lowerMinimumPrompt} />;

  function handleValid(draft: JobDraft): void {
    Keyboard.dismiss();
    submitDraft(draft);
  }

  function handleInvalid(errors: FieldErrors<JobFormValues>): void {
    sections.revealSections(listInvalidSections(form.getValues(), errors));
    showToast('error', t('jobs.form.invalid'));
  }

  return (
    <FormProvider {...form}>
      <StackLayout
        scrollRef={scrollRef}
        header={<GradientHeader title={t(savedJob ? 'jobs.form.edit' : 'jobs.form.new')} />}
        footer={
          <Button
            label={t('jobs.form.save')}
            isLoading={isSaving}
            onPress={form.handleSubmit(handleValid, handleInvalid)}
          />
        }
      >
        <BasicFields />
        {savedJob && <RegionChangeNotice savedJob={savedJob} />}
        <JobSections {...sections} />
      </StackLayout>
      {payChangePrompt ? (
        <PayChangeModal {...payChangePrompt}>{lowerMinimumModal}</PayChangeModal>
      ) : (
        lowerMinimumModal
      )}
      <FormState
        control={form.control}
        render={({ isDirty }) => <UnsavedChangesGuard hasChanges={isDirty} isFinished={isSaved} />}
      />
    </FormProvider>
  );
}
