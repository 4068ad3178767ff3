import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackLayout } from '@/components/layout/StackLayout';
import { Button } from '@/components/ui/Button';
import type { ImportFile } from '@/features/import/application/readImportFile';
import type { Job } from '@/features/jobs/domain/job.types';

import { ImportReview } from './ImportReview';
import { QuestionCard } from './QuestionCard';

interface FileReviewProps {
  header: ReactNode;
  file: ImportFile;
  defaultJob: Job;
  onClose: () => void;
}

/** Reviews the file's only sheet, or the one that the user picks. */
export function FileReview({
  file: { name, sheets },
  ...reviewProps
}: FileReviewProps): ReactElement {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<string>();
  const sheet = sheets.length > 1 ? sheets.find((other) => other.name === sheetName) : sheets[0];
  const sheetQuestion = sheets.length > 1 && (
    <QuestionCard<string | undefined>
      label={t('importer.questions.sheet')}
      detail={t('importer.questions.sheetDetail')}
      options={sheets.map((option) => ({ value: option.name, label: option.name }))}
      value={sheetName}
      onChange={setSheetName}
    />
  );

  if (sheet) {
    return (
      <ImportReview
        key={sheet.name}
        {...reviewProps}
        sheetQuestion={sheetQuestion}
        fileName={name}
        sheet={sheet}
      />
    );
  }
  const { header, onClose } = reviewProps;
  return (
    <StackLayout
      header={header}
      footer={<Button variant="text" label={t('common.cancel')} onPress={onClose} />}
    >
      {sheetQuestion}
    </StackLayout>
  );
}
