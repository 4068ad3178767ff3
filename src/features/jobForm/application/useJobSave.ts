import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';
import type { CalendarDate } from '@/utils/calendarDate';

import { applyRows, correctValues } from '../domain/historyEdits';
import {
  applyUndatedFields,
  haveSameHolidayDates,
  type JobDraft,
  listChangedValues,
  type MinimumDraft,
} from '../domain/jobDraft';
import type { JobValue } from '../domain/jobHistory';
import {
  applyLowerMinimum,
  findImplausibleRateCents,
  listLowRates,
  type RateCheck,
} from '../domain/rateChecks';
import { mayHaveShifts, saveJob } from './jobActions';
import { calculatePayEffectCents } from './payEffect';

/** What the form must ask before it saves. Each answer leads to the next prompt, or to the save. */
export type JobPrompt =
  | { kind: 'implausibleRate'; rateCents: number; onConfirm: () => void }
  | { kind: 'currency'; onConfirm: () => void }
  | { kind: 'holidays'; job: Job; onConfirm: () => void }
  | {
      kind: 'change';
      job: Job;
      formDate: CalendarDate;
      values: JobValue[];
      onAnswer: (job: Job, date: CalendarDate) => void;
    }
  | {
      kind: 'lowRate';
      lowRate: RateCheck;
      /** `amounts` is undefined when the region's minimum applies. */
      applyMinimum: (amounts?: Omit<MinimumDraft, 'kind'>) => Job;
      onAnswer: (job: Job) => void;
    };

interface JobSave {
  submitDraft: (draft: JobDraft, onSaved?: () => void) => Promise<void>;
  prompt: JobPrompt | undefined;
  closePrompt: () => void;
  isSaving: boolean;
}

/** `formDate` is the date whose values the form shows. */
export function useJobSave(savedJob: Job | undefined, formDate: CalendarDate): JobSave {
  const { t } = useTranslation();
  const { database, playSuccessHaptic } = useServices();
  const { runSave, isSaving } = useSave();
  const [prompt, setPrompt] = useState<JobPrompt>();

  async function submitDraft(draft: JobDraft, onSaved?: () => void): Promise<void> {
    const hasShifts =
      savedJob && (await database.runQuery((records) => mayHaveShifts(records, savedJob.id)));

    async function storeJob(job: Job): Promise<void> {
      setPrompt(undefined);
      if (!(await runSave(() => saveJob(database, job)))) return;
      playSuccessHaptic();
      showToast('success', t('jobs.saved'));
      onSaved?.();
    }

    function askForLowerMinimum(job: Job, date: CalendarDate): void {
      const lowRates = listLowRates(job, date, savedJob);
      const [lowRate] = lowRates;
      if (!lowRate) return void storeJob(job);
      setPrompt({
        kind: 'lowRate',
        lowRate,
        applyMinimum: (amounts) => (amounts ? applyLowerMinimum(job, lowRates, amounts) : job),
        onAnswer: storeJob,
      });
    }

    /** Holiday dates need no first day, but a past one changes pay. */
    async function confirmHolidays(job: Job): Promise<void> {
      const onConfirm = (): void => askForLowerMinimum(job, formDate);
      const changesPastPay =
        savedJob &&
        !haveSameHolidayDates(savedJob, job) &&
        (await calculatePayEffectCents(database, savedJob, job)) !== 0;
      if (changesPastPay) setPrompt({ kind: 'holidays', job, onConfirm });
      else onConfirm();
    }

    function askForDate(): void {
      const job = applyUndatedFields(savedJob, draft);
      const values = listChangedValues(job, draft, formDate);
      // A job with no shifts has no past pay to keep, but a raise may still lie ahead.
      const needsDate = values.some(({ kind }) => hasShifts || kind === 'rate');
      if (needsDate)
        setPrompt({ kind: 'change', job, formDate, values, onAnswer: askForLowerMinimum });
      else void confirmHolidays(applyRows(job, correctValues(job, values, formDate)));
    }

    function confirmCurrency(): void {
      if (hasShifts && savedJob.currency !== draft.details.currency)
        setPrompt({ kind: 'currency', onConfirm: askForDate });
      else askForDate();
    }

    const rateCents = findImplausibleRateCents(draft, formDate, savedJob);
    if (rateCents === undefined) confirmCurrency();
    else setPrompt({ kind: 'implausibleRate', rateCents, onConfirm: confirmCurrency });
  }

  return { submitDraft, prompt, closePrompt: () => setPrompt(undefined), isSaving };
}
