/** Caches the results of `compute`. The cache is emptied when it holds `maximumSize` keys, which bounds its memory. */
export function memoizeByString<Result extends object>(
  compute: (key: string) => Result,
  maximumSize: number,
): (key: string) => Result {
  const results = new Map<string, Result>();
  return (key) => {
    let result = results.get(key);
    if (!result) {
      result = compute(key);
      if (results.size >= maximumSize) results.clear();
      results.set(key, result);
    }
    return result;
  };
}
