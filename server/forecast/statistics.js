/** Returns the weighted median of one or more { value, weight }. It sorts `samples` in place. */
export function getWeightedMedian(samples) {
  samples.sort((first, second) => first.value - second.value);
  let remainingWeight = samples.reduce((total, { weight }) => total + weight, 0) / 2;
  return samples.find(({ weight }) => (remainingWeight -= weight) <= 0).value;
}
