export function getQuantile(values, fraction) {
  return new Float64Array(values).sort()[Math.round(fraction * (values.length - 1))];
}

export function getMedian(values) {
  return getQuantile(values, 0.5);
}

/** The fraction of `items` that satisfy `predicate`, or 0 when there are none. */
export function getFraction(items, predicate) {
  return items.filter(predicate).length / Math.max(items.length, 1);
}
