/** Whether `measures` is at least `minimums` in each key of `minimums`. */
export function meetsMinimums(measures, minimums) {
  return Object.keys(minimums).every((name) => measures[name] >= minimums[name]);
}
