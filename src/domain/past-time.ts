/** A due time may lie in the past, so every date field warns instead of refusing it. */
export function getPastTimeWarning(time: number, now: number): string | undefined {
  return time <= now ? 'This time is in the past' : undefined;
}
