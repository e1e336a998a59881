import { smoothRing } from "../ring";
import { addLowContrastBorder } from "./addLowContrastBorder";
import { closeConcavities } from "./closeConcavities";
import { removeSideWall } from "./removeSideWall";
import { snapToNearestEdge } from "./snapToNearestEdge";
import { snapToSilhouette } from "./snapToSilhouette";

const FINAL_SNAP = {
  spacingPixels: 3,
  maxRayCount: 600,
  smoothingCount: 1,
  searchRadiusPixels: 2,
  stepPenalty: 0.2,
};
const HOLE_SNAP = { ...FINAL_SNAP, smoothingCount: 2, searchRadiusPixels: 6 };

/** Refines the coarse rings of `region`, in photo pixels, to the `outline` and `holes` of its face. */
export async function traceMagnet(region, photoReader, checkpoint) {
  const { readProfile } = photoReader;
  const visibleSilhouette = snapToSilhouette(region.ring, photoReader);
  await checkpoint();
  const closedSilhouette = closeConcavities(visibleSilhouette, readProfile);
  await checkpoint();
  const silhouette = region.isConvex
    ? addLowContrastBorder(closedSilhouette, region.printRing, photoReader)
    : closedSilhouette;
  await checkpoint();
  const face = removeSideWall(silhouette, readProfile);
  await checkpoint();
  const outline = smoothRing(snapToNearestEdge(face, readProfile, FINAL_SNAP));

  const holes = [];
  for (const hole of region.holes) {
    await checkpoint();
    holes.push(smoothRing(snapToNearestEdge(hole, readProfile, HOLE_SNAP)));
  }
  return { outline, holes };
}
