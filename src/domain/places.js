import { foldSearchText } from "./search";

/** Returns one key for every spelling of `place`, and "" when there is no place. */
export function getPlaceKey(place) {
  return foldSearchText(place ?? "");
}
