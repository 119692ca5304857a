import type { ProgressListener } from './time-slicing';

/** Returns the listener of a stage that covers the fractions `start` to `end` of a longer task. */
export function getStageListener(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
