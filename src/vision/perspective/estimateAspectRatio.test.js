import * as fc from "fast-check";
import { addPoints } from "@/utils/geometry/point";
import { getRectangleCorners, isConvexQuad, orderQuadCorners } from "@/utils/geometry/quad";
import { anyView } from "../../../test/vision/anyView";
import { projectMagnets } from "../../../test/vision/projectMagnets";
import { estimateAspectRatio } from "./estimateAspectRatio";

const PHOTO = { width: 2048, height: 1536, focalLength35mm: 26 };
const POSE_AT_45_DEGREES = { slopeX: 0, slopeY: -1, focalLength35mm: 26 };
const UPRIGHT_CORNERS = getRectangleCorners({ x: 300, y: 200, width: 1200, height: 800 });

test("the true corners give the true aspect ratio from any view", () => {
  const property = fc.property(anyView, (view) => {
    const { magnets, ...photo } = projectMagnets({ ...view, magnets: 1 });
    expect(
      estimateAspectRatio(magnets[0].corners, photo, null) / magnets[0].aspectRatio,
    ).toBeCloseTo(1);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test("an upright rectangle keeps its ratio in pixels", () => {
  expect(estimateAspectRatio(UPRIGHT_CORNERS, PHOTO, null)).toBeCloseTo(1.5, 5);
});

test("the photo's pose keeps a small magnet's ratio steady when a handle moves", () => {
  const [magnet] = projectMagnets({ magnets: 1, tiltDegrees: 45, fillRatio: 0.1 }).magnets;
  const corners = [addPoints(magnet.corners[0], { x: 4, y: 0 }), ...magnet.corners.slice(1)];

  expect(estimateAspectRatio(corners, PHOTO, POSE_AT_45_DEGREES) / magnet.aspectRatio).toBeCloseTo(
    1,
    1,
  );
});

test("corners that contradict the photo's pose overrule it", () => {
  expect(estimateAspectRatio(UPRIGHT_CORNERS, PHOTO, POSE_AT_45_DEGREES)).toBeCloseTo(1.5);
});

test("any convex quad has a finite positive ratio", () => {
  const point = fc.record({ x: fc.nat(PHOTO.width), y: fc.nat(PHOTO.height) });
  const convexQuad = fc
    .tuple(point, point, point, point)
    .map(orderQuadCorners)
    .filter(isConvexQuad);
  const property = fc.property(convexQuad, (corners) => {
    expect(Number.isFinite(Math.log(estimateAspectRatio(corners, PHOTO, null)))).toBe(true);
  });
  fc.assert(property, { seed: 2, numRuns: 50 });
});
