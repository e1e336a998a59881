import difference from "lodash/difference";
import uniq from "lodash/uniq";

/** Returns one problem for each name that is in only one of the two lists. */
export function compareNames(subject, actualNames, expectedNames) {
  return uniq([
    ...difference(expectedNames, actualNames).map((name) => `${subject}: missing ${name}`),
    ...difference(actualNames, expectedNames).map((name) => `${subject}: unexpected ${name}`),
  ]);
}
