import { createLine, getLineOffset } from "@/utils/geometry/line";
import { getPolygonArea, mapEdges } from "@/utils/geometry/polygon";
import { getClippedRings } from "../cutout/getClippedRings";
import { estimateAspectRatio } from "../perspective/estimateAspectRatio";
import { convertQuadToPixels, normalizePoints } from "../photoCoordinates";
import { completeCropOptions } from "../cropOptions";
import { detectShapeInside } from "./detectShapeInside";
import { decodeRings, encodeRings } from "../ringEncoding";

// A side that is farther from the outline than this fraction of the quad's size may enclose a
// part of the magnet that the outline missed.
const MAX_SIDE_GAP_RATIO = 0.08;

function reachesEverySide(outline, corners) {
  const maxGap = MAX_SIDE_GAP_RATIO * Math.sqrt(getPolygonArea(corners));
  return mapEdges(corners, createLine).every((side) =>
    outline.some((point) => getLineOffset(side, point) < maxGap),
  );
}

/** Keeps the previous outline while it still fills the quad, and detects a new one otherwise. */
async function updateOutline(job, corners, cropOptions) {
  const knownPose = cropOptions.planePose ?? job.plane.pose;
  if (cropOptions.maskMode === "rectangle" && knownPose) {
    // This mask uses no outline, so detection could only contribute the pose.
    return { ...cropOptions, planePose: knownPose };
  }
  const [outline] = decodeRings(cropOptions.rings, job.photo);
  if (outline && reachesEverySide(outline, corners)) {
    return cropOptions;
  }
  const { shape, pose } = await detectShapeInside(job, corners);
  const rings = shape ? encodeRings(job.cv, shape, job.photo) : [];
  return { ...cropOptions, rings, clipScale: 1, planePose: cropOptions.planePose ?? pose };
}

/** Returns a candidate with exactly `cropQuad`. `previousOptions` may be partial or undefined. */
export async function createQuadCandidate(job, cropQuad, previousOptions) {
  const { photo } = job;
  const corners = convertQuadToPixels(cropQuad, photo);
  const initialOptions = completeCropOptions({
    focalLength35mm: photo.focalLength35mm,
    ...previousOptions,
  });
  const cropOptions = await updateOutline(job, corners, initialOptions);

  const [outline] = getClippedRings(corners, cropOptions, photo);
  const { maskMode, focalLength35mm, planePose } = cropOptions;
  const rectifiedAspectRatio = estimateAspectRatio(
    corners,
    { ...photo, focalLength35mm },
    planePose,
  );
  return {
    outline: outline && maskMode === "outline" ? normalizePoints(outline, photo) : cropQuad,
    cropQuad,
    cropOptions: { ...cropOptions, maskMode, rectifiedAspectRatio },
  };
}
