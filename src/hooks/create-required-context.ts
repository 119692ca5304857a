import { createContext, use, type Context } from 'react';

/** Returns a context with no default value, and the hook that reads it. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider`);
    return value;
  }
  return [context, useValue];
}
