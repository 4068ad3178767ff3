import { type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { UnsavedChangesGuard } from '@/components/forms/UnsavedChangesGuard';
import { BasicFields } from '@/components/jobs/form/BasicFields';
import { JobPromptModal } from '@/components/jobs/form/JobPromptModal';
import { JobSections } from '@/components/jobs/form/JobSections';
import { useOpenSections } from '@/components/jobs/form/useOpenSections';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/core/toast';
import type { JobFormValues } from '@/features/jobForm/application/jobForm.types';
import {
  listDefaultSections,
  listInvalidSections,
} from '@/features/jobForm/application/jobSections';
import { useJobForm } from '@/features/jobForm/application/useJobForm';
import { useJobSave } from '@/features/jobForm/application/useJobSave';
import { listChanges } from '@/features/jobForm/domain/historyEdits';
import type { JobDraft } from '@/features/jobForm/domain/jobDraft';
import { useJob } from '@/features/jobs/application/useJobs';
import { useFormatter } from '@/i18n/LocaleProvider';
import type { RootScreenProps } from '@/navigation/navigation.types';
import { useToday } from '@/services/useClockValue';

export function JobFormScreen({ navigation, route }: RootScreenProps<'JobForm'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { jobId, changeDate, openSection } = route.params;
  const savedJob = useJob(jobId);
  const form = useJobForm(savedJob, changeDate);
  const today = useToday();
  const [formDate] = useState(changeDate ?? today);
  const [isSaved, setIsSaved] = useState(false);
  const { submitDraft, prompt, closePrompt, isSaving } = useJobSave(savedJob, formDate);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const initialSections = openSection ? [openSection] : listDefaultSections(savedJob);
  // Scrolling to `rates` would hide the hourly rate, which is above the sections.
  const scrollTarget = openSection === 'rates' ? undefined : openSection;
  const sections = useOpenSections(scrollRef, initialSections, scrollTarget);

  function handleValid(draft: JobDraft): void {
    Keyboard.dismiss();
    void submitDraft(draft, () => setIsSaved(true));
  }

  function handleInvalid(errors: FieldErrors<JobFormValues>): void {
    sections.revealSections(listInvalidSections(form.getValues(), errors));
    showToast('error', t('jobs.form.invalid'));
  }

  return (
    <FormProvider {...form}>
      <StackLayout
        scrollRef={scrollRef}
        header={
          <GradientHeader
            title={t(savedJob ? 'jobs.form.edit' : 'jobs.form.new')}
            subtitle={
              changeDate && t('jobs.form.asOf', { date: formatDate(changeDate, 'monthDayYear') })
            }
          />
        }
        footer={
          <Button
            label={t('jobs.form.save')}
            isLoading={isSaving}
            onPress={form.handleSubmit(handleValid, handleInvalid)}
          />
        }
      >
        <BasicFields />
        <JobSections {...sections} />
        {savedJob && !changeDate && listChanges(savedJob).length > 0 && (
          <ListRow
            icon="albums-outline"
            title={t('jobs.changes.title')}
            detail={t('jobs.changes.detail')}
            onPress={() => navigation.popTo('JobChanges', { jobId: savedJob.id })}
          />
        )}
      </StackLayout>
      {prompt && (
        <JobPromptModal prompt={prompt} editsStoredChange={!!changeDate} onClose={closePrompt} />
      )}
      <FormState
        control={form.control}
        render={({ isDirty }) => <UnsavedChangesGuard hasChanges={isDirty} isFinished={isSaved} />}
      />
    </FormProvider>
  );
}
