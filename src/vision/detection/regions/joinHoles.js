import minBy from "lodash/minBy";
import { getDistance } from "@/utils/geometry/point";
import { getSpreadIndexes } from "../ring";

const RING_PROBE_COUNT = 120;
const HOLE_PROBE_COUNT = 40;

function joinHole(ring, hole) {
  const holeIndexes = getSpreadIndexes(hole, HOLE_PROBE_COUNT);
  const links = getSpreadIndexes(ring, RING_PROBE_COUNT).flatMap((ringIndex) =>
    holeIndexes.map((holeIndex) => [ringIndex, holeIndex]),
  );
  const [ringIndex, holeIndex] = minBy(links, ([from, to]) => getDistance(ring[from], hole[to]));
  const holePath = [...hole.slice(holeIndex), ...hole.slice(0, holeIndex + 1)].reverse();
  return [...ring.slice(0, ringIndex + 1), ...holePath, ...ring.slice(ringIndex)];
}

/** Returns one ring that also runs around each of `holes`, through a slit at the thinnest part. */
export function joinHoles(ring, holes) {
  return holes.reduce(joinHole, ring);
}
