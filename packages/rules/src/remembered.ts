const MOST_REMEMBERED = 10_000;

/**
 * For a pure function whose inputs repeat, as the words and rows of a catalog do. Results are shared,
 * so they must not be changed. When it is full it starts afresh, which costs less than ranking them.
 */
export function remembered<Input, Result>(
  read: (input: Input) => Result,
  keyOf: (input: Input) => unknown = (input) => input,
): (input: Input) => Result {
  const results = new Map<unknown, Result>();
  return (input) => {
    const key = keyOf(input);
    const known = results.get(key);
    if (known !== undefined) return known;
    if (results.size >= MOST_REMEMBERED) results.clear();
    const result = read(input);
    results.set(key, result);
    return result;
  };
}
