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
