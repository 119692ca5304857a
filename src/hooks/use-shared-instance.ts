import { memoizeByReference } from '@/domain/memoize';

import { useStore } from './use-app-state';

const getInstance = memoizeByReference(<Value>(_store: object, create: () => Value): Value =>
  create(),
);

/** Returns one result of `create` for all components of the app. `create` must be a constant. */
export function useSharedInstance<Value>(create: () => Value): Value {
  return getInstance(useStore(), create);
}
