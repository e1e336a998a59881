import memoize from "lodash/memoize";

/** Returns the comparator that orders text as `language` does. */
export const getTextComparator = memoize(
  (language) => new Intl.Collator(language, { numeric: true }).compare,
);
