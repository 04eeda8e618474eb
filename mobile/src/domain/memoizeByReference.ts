/** Caches by reference, because a store selector must return a stable value for a stable input. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return input => {
    const cachedOutput = cache.get(input);
    if (cachedOutput !== undefined) return cachedOutput;
    const output = compute(input);
    cache.set(input, output);
    return output;
  };
}

/** Caches by the references of two inputs. */
export function memoizeByReferencePair<First extends object, Second extends object, Output>(
  compute: (first: First, second: Second) => Output,
): (first: First, second: Second) => Output {
  const cacheByFirst = new WeakMap<First, WeakMap<Second, Output>>();
  return (first, second) => {
    const cache = cacheByFirst.get(first) ?? new WeakMap<Second, Output>();
    const cachedOutput = cache.get(second);
    if (cachedOutput !== undefined) return cachedOutput;
    const output = compute(first, second);
    cache.set(second, output);
    cacheByFirst.set(first, cache);
    return output;
  };
}
