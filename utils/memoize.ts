interface Cache<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

function memoizeIn<Key, Result>(
  cache: Cache<Key, Result>,
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Caches `compute` without eviction, so its keys must come from a bounded set. */
export function memoizeByValue<Key extends string | number, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeIn(new Map<Key, Result>(), compute);
}

/** Caches `compute` for as long as its immutable argument is reachable. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeIn(new WeakMap<Key, Result>(), compute);
}
