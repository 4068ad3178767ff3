import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileErrorNotice } from '@/components/import/FileErrorNotice';
import { FileReview } from '@/components/import/FileReview';
import { ImportSourcesCard } from '@/components/import/ImportSourcesCard';
import { LastImportCard } from '@/components/import/LastImportCard';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useImportFile } from '@/features/import/application/useImportFile';
import { useActiveJob } from '@/features/jobs/application/useJobs';
import type { RootScreenProps } from '@/navigation/navigation.types';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const activeJob = useActiveJob();
  const { file, error, progress, pickFile, cancelReading, closeFile } = useImportFile();
  const header = (
    <GradientHeader title={t('importer.title')} subtitle={file?.name ?? t('importer.subtitle')} />
  );

  if (!activeJob) {
    return (
      <StackLayout header={header}>
        <EmptyState
          icon="briefcase-outline"
          title={t('importer.noJob.title')}
          message={t('importer.noJob.message')}
          action={{ label: t('importer.noJob.action'), onPress: () => navigation.navigate('Jobs') }}
        />
      </StackLayout>
    );
  }
  if (file) {
    return <FileReview header={header} file={file} defaultJob={activeJob} onClose={closeFile} />;
  }

  const footer =
    progress === undefined ? (
      <Button icon="folder-open-outline" label={t('importer.chooseFile')} onPress={pickFile} />
    ) : (
      <TaskProgress label={t('importer.reading')} fraction={progress} onCancel={cancelReading} />
    );
  return (
    <StackLayout header={header} footer={footer}>
      {error && <FileErrorNotice error={error} />}
      <FadeIn>
        <LastImportCard />
        <ImportSourcesCard />
      </FadeIn>
    </StackLayout>
  );
}
