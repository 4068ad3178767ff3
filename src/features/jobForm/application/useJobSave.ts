import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import type { Job } from '@/features/jobs/domain/job.types';
import type { Terms } from '@/features/jobs/domain/terms.types';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import type { CalendarDate } from '@/utils/calendarDate';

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
import {
  applySettingChanges,
  listChangedSettings,
  type SettingName,
} from '../domain/settingChanges';
import { mayHaveShifts, saveJob } from './jobActions';

export interface SettingChange {
  name: SettingName;
  oldSettings: Terms;
  newSettings: Terms;
}

export interface PayChangePrompt {
  rateChanges: readonly RateChange[];
  settingChanges: readonly SettingChange[];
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
  payChangePrompt: PayChangePrompt | undefined;
  lowerMinimumPrompt: LowerMinimumPrompt | undefined;
  isSaving: boolean;
  isSaved: boolean;
}

/** Saves a draft after asking when a change of pay starts, then whether a lower minimum applies. */
export function useJobSave(savedJob?: Job): JobSave {
  const { t } = useTranslation();
  const { database, playSuccessHaptic } = useServices();
  const { runSave, isSaving } = useSave();
  const today = useToday();
  const [payChangePrompt, setPayChangePrompt] = useState<PayChangePrompt>();
  const [lowerMinimumPrompt, setLowerMinimumPrompt] = useState<LowerMinimumPrompt>();
  const [isSaved, setIsSaved] = useState(false);

  function closePrompts(): void {
    setPayChangePrompt(undefined);
    setLowerMinimumPrompt(undefined);
  }

  async function storeJob(job: Job, draft: JobDraft): Promise<void> {
    closePrompts();
    if (!(await runSave(() => saveJob(database, job, getRoleRenames(draft))))) return;
    playSuccessHaptic();
    showToast('success', t('jobs.saved'));
    setIsSaved(true);
  }

  function promptOrStoreJob(draft: JobDraft, effectiveFrom?: CalendarDate): void {
    const editedJob = createJobFromDraft(
      draft,
      effectiveFrom ? { effectiveFrom, today } : undefined,
    );
    const job = savedJob ? applySettingChanges(savedJob, editedJob, effectiveFrom) : editedJob;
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

  /** A job with no shifts has no past pay to keep, so its settings need no date. */
  function listSettingChanges(draft: JobDraft): SettingChange[] {
    if (!savedJob || !mayHaveShifts(database.store.getState(), savedJob.id)) return [];
    return listChangedSettings(savedJob, draft).map((name) => ({
      name,
      oldSettings: savedJob,
      newSettings: draft,
    }));
  }

  function submitDraft(draft: JobDraft): void {
    const rateChanges = listRateChanges(draft);
    const settingChanges = listSettingChanges(draft);
    if (rateChanges.length === 0 && settingChanges.length === 0) return promptOrStoreJob(draft);
    setPayChangePrompt({
      rateChanges,
      settingChanges,
      onAnswer: (effectiveFrom) => promptOrStoreJob(draft, effectiveFrom),
      onClose: closePrompts,
    });
  }

  return { submitDraft, payChangePrompt, lowerMinimumPrompt, isSaving, isSaved };
}
