import type { ImportChoices } from '@/features/import/domain/importQuestions';
import type { ImportPreview } from '@/features/import/domain/previewImport';
import type { Job } from '@/features/jobs/domain/job.types';

/** An answered question stays on the screen, so that the answer can be changed. */
export interface QuestionsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  defaultJob: Job;
  onChange: (changes: Partial<ImportChoices>) => void;
}
