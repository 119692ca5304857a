import { endOfDay } from 'date-fns/endOfDay';

import { getNextDueTime } from '@/domain/agenda';

import type { StateStore } from './app-state';

/** Advances `now` when the next item falls due and at midnight. Returns the stop function. */
export function startClock(state: StateStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const scheduleTick = (): void => {
    const { database, now } = state.getState();
    const tickTime = Math.min(getNextDueTime(database, now), endOfDay(now).getTime()) + 1;
    clearTimeout(timer);
    timer = setTimeout(() => state.setState({ now: Date.now() }), tickTime - Date.now());
  };

  const unsubscribe = state.subscribe(scheduleTick);
  scheduleTick();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
