import { useEffect } from 'react';

import { logError } from '@/core/errorLog';
import type { Records } from '@/database/database.types';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import type { ReminderNotification } from '@/features/clock/domain/notifier.types';
import { useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import type { Services } from '@/services/services.types';
import { useServices } from '@/services/ServicesContext';
import { createTaskQueue } from '@/utils/scheduling';

import type { Reminder } from '../domain/reminder.types';
import { listUpcomingReminders } from '../domain/upcomingReminders';

const enqueueUpdate = createTaskQueue();

/** The text has no amount, because it shows on a locked phone. */
function toNotification(
  { fireAtMs, subject }: Reminder,
  jobs: readonly Job[],
  { t, formatter }: Locale,
): ReminderNotification {
  const body =
    subject.kind === 'tips'
      ? t('reminders.tips.body', {
          date: formatter.formatDate(subject.date, 'longWeekdayMonthDay'),
        })
      : (jobs.find(({ id }) => id === subject.jobId)?.name ?? '');
  return { fireAtMs, title: t(`reminders.${subject.kind}.title`), body, data: subject };
}

/** Restored or transferred settings can have reminders on although this phone never prompted. */
function obtainPermission({ lifecycle, notifier, systemUi }: Services): Promise<boolean> {
  return lifecycle.getStatus() === 'active'
    ? systemUi.track(() => notifier.requestPermission())
    : notifier.hasPermission();
}

/** Schedules the reminders again whenever the records or the app's status change, until stopped. */
function startScheduling(services: Services, payJobs: readonly Job[], locale: Locale): () => void {
  const { clock, database, lifecycle, notifier } = services;
  let scheduledJson: string | undefined;

  function queryReminders({ settings, shiftsByMonth, runningShift, stubs }: Records): Reminder[] {
    if (!settings.reminders) return [];
    return listUpcomingReminders({
      settings: settings.reminders,
      payJobs,
      shiftsByMonth,
      runningShift,
      stubs,
      nowMs: clock.getNowMs(),
      timeZone: clock.getTimeZone(),
    });
  }

  function updateSchedule(): void {
    enqueueUpdate(async () => {
      const reminders = await database.runQuery(queryReminders);
      const json = JSON.stringify(reminders);
      if (json === scheduledJson) return;
      // iOS refuses to schedule without the permission.
      if (reminders.length > 0 && !(await obtainPermission(services))) return;
      const notifications = reminders.map((reminder) => toNotification(reminder, payJobs, locale));
      await notifier.replaceReminders(notifications, locale.t('reminders.title'));
      scheduledJson = json;
    }).catch((error: unknown) => logError('scheduleReminders', error));
  }

  updateSchedule();
  const unsubscribeFromStore = database.store.subscribe(updateSchedule);
  const unsubscribeFromLifecycle = lifecycle.subscribe(updateSchedule);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}

/** Keeps the phone's pending reminders in agreement with the records. */
export function useReminderSchedule(): void {
  const services = useServices();
  const locale = useLocale();
  const jobs = useUsableJobs();
  const isPayAllowed = useIsFeatureAllowed('pay');
  useEffect(
    () => startScheduling(services, isPayAllowed ? jobs : [], locale),
    [services, isPayAllowed, jobs, locale],
  );
}
