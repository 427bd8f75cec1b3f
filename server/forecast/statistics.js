export function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

// A sample is { value, weight }. The functions below take one or more samples, sorted by value.

export function sortSamples(samples) {
  return samples.sort((first, second) => first.value - second.value);
}

function getWeightedMean(samples, getValue) {
  let totalValue = 0;
  let totalWeight = 0;
  for (const { value, weight } of samples) {
    totalValue += weight * getValue(value);
    totalWeight += weight;
  }
  return totalValue / totalWeight;
}

export function getQuantile(samples, fraction) {
  let remainingWeight = fraction * samples.reduce((total, { weight }) => total + weight, 0);
  for (const { value, weight } of samples) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return samples.at(-1).value;
}

export function getMedian(samples) {
  return getQuantile(samples, 0.5);
}

/** Returns the mean after clamping each value to within `maxDeviation` of a quantile. */
export function getWinsorizedMean(samples, { quantile, maxDeviation }) {
  const center = getQuantile(samples, quantile);
  return getWeightedMean(samples, (value) =>
    clampValue(value, center - maxDeviation, center + maxDeviation)
  );
}

export function getMeanAbsoluteDeviation(samples) {
  const median = getMedian(samples);
  return getWeightedMean(samples, (value) => Math.abs(value - median));
}
