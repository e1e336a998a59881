import meanBy from "lodash/meanBy";
import sumBy from "lodash/sumBy";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { snapToNearestEdge } from "./refineRing";
import { getHullIndexes } from "./ring";
import { createRays, snapRing } from "./snapRing";

export function findPaleBorder(core, photo) {
  const hull = snapToNearestEdge(
    getHullIndexes(core).map((index) => core[index]),
    photo,
    { reach: 5, maxRayCount: 200, stepPenalty: 0.6 },
  );
  const rays = createRays(hull, { spacingPixels: 5, maxRayCount: 200, smoothingCount: 2 });
  const maxWidth = Math.round(Math.min(70, 8 + 0.1 * Math.sqrt(getPolygonArea(hull))));
  const minWidth = 5;
  const rows = rays.map(({ point, normal }) => {
    const { edges, ridges } = photo.readProfile(point, normal, minWidth, maxWidth);
    return ridges.map((ridge, index) => ridge / (edges[index] + 6));
  });
  const totals = rows[0].map((_, column) => sumBy(rows, (row) => row[column]));
  const peak = totals.indexOf(Math.max(...totals));
  const reach = Math.round(1 + 0.15 * (peak + minWidth));
  const first = Math.max(0, peak - reach);
  const { ring, scores } = snapRing(
    rays,
    rows.map((row) => row.slice(first, peak + reach + 1)),
    minWidth + first,
    0.35,
  );
  const support = meanBy(scores, (score) => Number(score > 0.25));
  return support > 0.55 ? ring : null;
}
