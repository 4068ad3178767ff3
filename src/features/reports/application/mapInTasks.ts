import { type BatchOptions, completeStep } from '@/utils/batches';

const TASK_DURATION_MS = 8;

/**
 * Maps `items`, and yields whenever a task has run for `TASK_DURATION_MS`. A fixed batch size does
 * not fit, because a short stub costs many times as much as a cached period.
 */
export async function mapInTasks<Item, Result>(
  options: BatchOptions,
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadlineMs = performance.now() + TASK_DURATION_MS;
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length < items.length && performance.now() < deadlineMs) continue;
    await completeStep(options, results.length / items.length);
    deadlineMs = performance.now() + TASK_DURATION_MS;
  }
  return results;
}
