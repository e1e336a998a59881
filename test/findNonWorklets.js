/**
 * Returns the names of the plain functions that `worklet` captures, directly or through other
 * worklets. Calling one on a phone's UI thread throws; a browser and Jest allow it.
 */
export function findNonWorklets(worklet, ignoredNames) {
  return Object.entries(worklet.__closure)
    .filter(([name, value]) => typeof value === "function" && !ignoredNames.includes(name))
    .flatMap(([name, value]) =>
      value.__workletHash ? findNonWorklets(value, ignoredNames) : [name],
    );
}
