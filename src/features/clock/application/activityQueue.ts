import { createTaskQueue } from '@/utils/scheduling';

/** Serializes reconciliation and snapshot writes, so that an older snapshot never replaces a newer. */
export const enqueueActivityTask = createTaskQueue();
