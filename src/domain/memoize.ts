interface CacheNode<Result> {
  children?: WeakMap<object, CacheNode<Result>>;
  entry?: { result: Result };
}

/**
 * Caches the result of `compute` by the identity of its arguments, which must be immutable.
 * An entry is garbage-collected with any of its arguments.
 */
export function memoizeByReference<Arguments extends object[], Result>(
  compute: (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  const root: CacheNode<Result> = {};
  return (...values) => {
    let node = root;
    for (const value of values) {
      node.children ??= new WeakMap();
      const child = node.children.get(value) ?? {};
      node.children.set(value, child);
      node = child;
    }
    node.entry ??= { result: compute(...values) };
    return node.entry.result;
  };
}
