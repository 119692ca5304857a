import noop from 'lodash/noop';
import { createContext, use, useSyncExternalStore } from 'react';

import type { Database } from '@/domain/database';
import type { AppState } from '@/store/app-state';
import type { AppStore } from '@/store/app-store';

import { createRequiredContext } from './create-required-context';

export const [StoreContext, useStore] = createRequiredContext<AppStore>('StoreContext');

/** False inside a screen that another screen covers. */
export const IsVisibleContext = createContext(true);

function subscribeToNothing(): () => void {
  return noop;
}

/**
 * `selector` must return a stored or cached value, not a new object. A covered screen does not
 * render on state changes; it catches up when it is shown again.
 */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  const { state } = useStore();
  const subscribe = use(IsVisibleContext) ? state.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => selector(state.getState()));
}

export function useDatabase(): Database {
  return useAppState((state) => state.database);
}

export function useNow(): number {
  return useAppState((state) => state.now);
}
