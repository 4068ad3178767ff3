import { yieldToEventLoop } from './scheduling';

const BATCH_SIZE = 100;

export interface BatchOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1, after each batch. */
  onProgress?: (fraction: number) => void;
}

/** Passes `fraction` to `onProgress`. Throws instead once `signal` is aborted. */
export function reportProgress({ signal, onProgress }: BatchOptions, fraction: number): void {
  if (signal?.aborted) throw new Error(`signal was aborted at fraction ${fraction}`);
  onProgress?.(fraction);
}

/** Returns `options` for a step whose progress is the part of the whole from `start` to `end`. */
export function scaleProgress<Options extends BatchOptions>(
  options: Options,
  start: number,
  end: number,
): Options {
  return {
    ...options,
    onProgress: (fraction: number) => options.onProgress?.(start + (end - start) * fraction),
  };
}

/** Lets input and rendering run, then calls `reportProgress`. */
export async function completeStep(options: BatchOptions, fraction: number): Promise<void> {
  await yieldToEventLoop();
  reportProgress(options, fraction);
}

/** Maps consecutive slices of `items`, yielding between them. Rejects once `signal` is aborted. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
  { signal, onProgress }: BatchOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    if (signal?.aborted) throw new Error(`signal was aborted at index ${startIndex}`);
    const endIndex = Math.min(startIndex + BATCH_SIZE, items.length);
    results.push(mapBatch(items.slice(startIndex, endIndex)));
    onProgress?.(endIndex / items.length);
  }
  return results;
}

/** Maps each of `items`, yielding as `mapBatches` does. */
export async function mapItemsInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  options: BatchOptions = {},
): Promise<Result[]> {
  return (await mapBatches(items, (batch) => batch.map((item) => mapItem(item)), options)).flat();
}
