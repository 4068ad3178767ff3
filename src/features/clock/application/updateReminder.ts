import type { Services } from '@/services/services.types';

import { STALE_AFTER_MS } from '../domain/shiftSnapshot';
import type { SnapshotLabels } from '../domain/shiftSnapshot.types';

/** Prompts only for a running shift, and never from the background. */
async function isPermissionRefused(services: Services): Promise<boolean> {
  const { database, lifecycle, notifier, systemUi } = services;
  if (!database.store.getState().runningShift || lifecycle.getStatus() !== 'active') return false;
  return !(await systemUi.track(() => notifier.requestPermission()));
}

/** Schedules the reminder for the moment at which the running shift becomes stale, or cancels it. */
export async function updateReminder(services: Services, labels: SnapshotLabels): Promise<void> {
  if (await isPermissionRefused(services)) return;

  const { clock, database, notifier } = services;
  const { runningShift } = database.store.getState();
  const fireAtMs = runningShift ? runningShift.startMs + STALE_AFTER_MS : undefined;
  if (fireAtMs === undefined || fireAtMs <= clock.getNowMs()) await notifier.cancel();
  else
    await notifier.schedule({ fireAtMs, title: labels.reminderTitle, body: labels.openToConfirm });
}
