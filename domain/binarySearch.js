/** Returns how many of `items`, which are sorted by `getKey`, have a key of at most `maxKey`. */
export function countAtMost(items, getKey, maxKey) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(items[middle]) <= maxKey) low = middle + 1;
    else high = middle;
  }
  return low;
}
