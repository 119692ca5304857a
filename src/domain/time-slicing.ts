const MAX_SLICE_DURATION_MS = 20;

/** Receives the completed fraction of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `Array.map`, but yields to the event loop periodically so that rendering continues. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (performance.now() - sliceStartTime > MAX_SLICE_DURATION_MS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
  }
  return results;
}
