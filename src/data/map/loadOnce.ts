/** Keeps each result, but not a failure, so that the next caller tries again. */
export function loadOnce<Result, Key = void>(load: (key: Key) => Promise<Result>): (key: Key) => Promise<Result> {
  const loading = new Map<Key, Promise<Result>>();
  return (key) => {
    const result = loading.get(key) ?? load(key);
    loading.set(key, result);
    result.catch(() => loading.delete(key));
    return result;
  };
}
