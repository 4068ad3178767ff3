import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/ServicesContext';
import { showToast } from '@/core/toast';
import { useToday } from '@/core/useClockValue';
import { useSave } from '@/core/useSave';
import type { CalendarDate } from '@/utils/calendarDate';

import type { Job } from '../domain/job.types';
import {
  createJobFromDraft,
  getRoleRenames,
  type JobDraft,
  listRateChanges,
  type RateChange,
} from '../domain/jobDraft';
import {
  applyLowerMinimum,
  listLowRates,
  type LowerMinimum,
  type LowRate,
} from '../domain/lowRates';
import { saveJob } from './jobActions';

export interface RateChangePrompt {
  changes: readonly RateChange[];
  /** `effectiveFrom` is undefined when the change corrects a mistake. */
  onAnswer: (effectiveFrom: CalendarDate | undefined) => void;
  onClose: () => void;
}

export interface LowerMinimumPrompt {
  lowRate: LowRate;
  /** `lowerMinimum` is undefined when the region's minimum applies. */
  onAnswer: (lowerMinimum: LowerMinimum | undefined) => void;
  onClose: () => void;
}

interface JobSave {
  submitDraft: (draft: JobDraft) => void;
  rateChangePrompt: RateChangePrompt | undefined;
  lowerMinimumPrompt: LowerMinimumPrompt | undefined;
  isSaving: boolean;
  isSaved: boolean;
}

/** Saves a draft after asking when a changed rate starts, then whether a lower minimum applies. */
export function useJobSave(savedJob?: Job): JobSave {
  const { t } = useTranslation();
  const { database, playSuccessHaptic } = useServices();
  const { runSave, isSaving } = useSave();
  const today = useToday();
  const [rateChangePrompt, setRateChangePrompt] = useState<RateChangePrompt>();
  const [lowerMinimumPrompt, setLowerMinimumPrompt] = useState<LowerMinimumPrompt>();
  const [isSaved, setIsSaved] = useState(false);

  function closePrompts(): void {
    setRateChangePrompt(undefined);
    setLowerMinimumPrompt(undefined);
  }

  async function storeJob(job: Job, draft: JobDraft): Promise<void> {
    closePrompts();
    if (!(await runSave(() => saveJob(database, job, getRoleRenames(draft))))) return;
    playSuccessHaptic();
    showToast('success', t('jobs.saved'));
    setIsSaved(true);
  }

  function checkMinimum(draft: JobDraft, effectiveFrom?: CalendarDate): void {
    const job = createJobFromDraft(draft, effectiveFrom ? { effectiveFrom, today } : undefined);
    const lowRates = listLowRates(job, today, savedJob);
    const [lowRate] = lowRates;
    if (!lowRate) return void storeJob(job, draft);
    setLowerMinimumPrompt({
      lowRate,
      onAnswer: (minimum) =>
        void storeJob(minimum ? applyLowerMinimum(job, lowRates, minimum) : job, draft),
      onClose: closePrompts,
    });
  }

  function submitDraft(draft: JobDraft): void {
    const changes = listRateChanges(draft);
    if (changes.length === 0) return checkMinimum(draft);
    setRateChangePrompt({
      changes,
      onAnswer: (effectiveFrom) => checkMinimum(draft, effectiveFrom),
      onClose: closePrompts,
    });
  }

  return { submitDraft, rateChangePrompt, lowerMinimumPrompt, isSaving, isSaved };
}
