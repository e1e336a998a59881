import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";
import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";

// An edit is `{ transforms, background? }`. `transforms` maps a magnet id to its new transform, or
// to null for a removal. An arrangement is an edit that describes a whole board.

export const EMPTY_EDIT = { transforms: {} };

export function createTransformEdit(transforms) {
  return { transforms: keyBy(transforms, "magnetId") };
}

export function createArrangement(board, placements) {
  const transforms = placements.map(({ magnetId, x, y, scale, rotation, z }) => {
    return { magnetId, x, y, scale, rotation, z };
  });
  const { backgroundType, backgroundRef } = board;
  return { ...createTransformEdit(transforms), background: { backgroundType, backgroundRef } };
}

export function listTransforms({ transforms }) {
  return Object.values(transforms).filter(Boolean);
}

export function listRemovedMagnetIds({ transforms }) {
  return Object.keys(transforms).filter((magnetId) => transforms[magnetId] === null);
}

export function isEmptyEdit({ transforms, background }) {
  return isEmpty(transforms) && !background;
}

export function mergeEdits(earlier, later) {
  return {
    transforms: { ...earlier.transforms, ...later.transforms },
    background: later.background ?? earlier.background,
  };
}

export function getEditedArrangement(arrangement, edit) {
  const { transforms, background } = mergeEdits(arrangement, edit);
  return { transforms: pickBy(transforms), background };
}

/** Returns the parts of `edit` that `other` does not already hold. */
export function subtractEdit(edit, other) {
  return {
    transforms: pickBy(
      edit.transforms,
      (transform, magnetId) => !isEqual(transform, other.transforms[magnetId]),
    ),
    background: isEqual(edit.background, other.background) ? undefined : edit.background,
  };
}

/** Returns the edit that restores `arrangement` after `edit`. */
export function invertEdit(edit, arrangement) {
  return {
    transforms: mapValues(
      edit.transforms,
      (transform, magnetId) => arrangement.transforms[magnetId] ?? null,
    ),
    background: edit.background && arrangement.background,
  };
}

export function restrictEdit(edit, magnetsById) {
  const transforms = pickBy(edit.transforms, (transform, magnetId) => magnetsById.has(magnetId));
  return { ...edit, transforms };
}
