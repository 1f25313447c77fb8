/** Caches `compute` by the identity of its argument, which must never be mutated. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, { result: Result }>();
  return (argument) => {
    let entry = cache.get(argument);
    if (!entry) {
      entry = { result: compute(argument) };
      cache.set(argument, entry);
    }
    return entry.result;
  };
}
