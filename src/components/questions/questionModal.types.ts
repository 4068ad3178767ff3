import type { Job } from '@/features/jobs/domain/job.types';
import type { OpenQuestion } from '@/features/pay/domain/questions/question.types';

export interface QuestionModalProps<Question extends OpenQuestion = OpenQuestion> {
  job: Job;
  question: Question;
  title: string;
  onClose: () => void;
}
