import sumBy from "lodash/sumBy";
import { MIN_OPAQUE_FRACTION } from "@/constants/vision";
import { clipPolygon } from "@/utils/geometry/clipPolygon";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { isConvexQuad, scaleQuad } from "@/utils/geometry/quad";
import { decodeRings } from "../ringEncoding";

/**
 * The outline and its holes inside the crop `corners`, in pixels. Returns no rings when they would
 * leave under MIN_OPAQUE_FRACTION of the crop opaque.
 */
export function getClippedRings(corners, { rings, clipScale }, photoSize) {
  // Scaling a strongly tapered quad can carry it across its own horizon.
  const scaledCorners = scaleQuad(corners, clipScale);
  const boundary = isConvexQuad(scaledCorners) ? scaledCorners : corners;
  const [outline = [], ...holes] = decodeRings(rings, photoSize).map((ring) =>
    clipPolygon(ring, boundary),
  );
  const opaqueArea = getPolygonArea(outline) - sumBy(holes, getPolygonArea);
  return opaqueArea >= MIN_OPAQUE_FRACTION * getPolygonArea(corners)
    ? [outline, ...holes.filter((hole) => hole.length > 0)]
    : [];
}
