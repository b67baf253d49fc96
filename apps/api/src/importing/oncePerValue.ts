/** A column of cities, categories or delays repeats a few values down the whole file. */
export function oncePerValue<Value, Result>(
  read: (value: Value) => Result,
): (value: Value) => Result {
  const results = new Map<Value, Result>();
  return (value) => {
    if (!results.has(value)) results.set(value, read(value));
    return results.get(value) as Result;
  };
}
