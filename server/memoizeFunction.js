/** Caches a function of one argument. The cache is emptied when it reaches `maxSize` entries. */
export function memoizeFunction(compute, maxSize = Infinity) {
  const cache = new Map();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    if (cache.size >= maxSize) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
