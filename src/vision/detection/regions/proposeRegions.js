import { measureRegion } from "./measureRegion";
import { hasMagnetSize, isPlausibleMagnet } from "./plausibility";
import { findRidges, proposeRings } from "./proposeRings";
import { getNetArea, isPartOf, selectRegions } from "./selectRegions";

// No one threshold suits every magnet, so each level proposes regions and the best are selected.
// Thresholds are in standard deviations of the surface, and radii in working pixels.

// Colour alone ignores shadows and keeps thin parts.
const COLOR_LEVEL = { minColor: 4, openingRadius: 1 };
// Weak edges alone find white on white.
const WEAK_EDGE_LEVEL = { minEdge: 4, gapRadius: 2, openingRadius: 2 };
// High thresholds separate neighbours.
const STRICT_LEVEL = { minEdge: 18, minColor: 14, openingRadius: 1 };
// These run only where the three levels above are inconsistent.
const INTERMEDIATE_LEVELS = [
  // Strong edges alone work under glare, in deep shade and on a second surface.
  { minEdge: 8, gapRadius: 1, openingRadius: 2 },
  // A wide opening detaches grain, seams and grout lines.
  { minEdge: 5, minColor: 3, openingRadius: 6 },
  { minEdge: 7, minColor: 6, openingRadius: 2 },
  // Strong colour alone works on a patterned surface.
  { minColor: 9, openingRadius: 4 },
];

const MIN_CONSISTENT_SUPPORT = 0.95;
const MAX_CONSISTENT_OFFSET_PIXELS = 2;

/** Whether `ring` reaches a side of `box` that is not the frame, as part of a neighbour does. */
function isClipped(ring, box, { width, height }) {
  const left = box.x > 0 ? box.x + 1 : 0;
  const top = box.y > 0 ? box.y + 1 : 0;
  const right = box.x + box.width < width ? box.x + box.width - 1 : width;
  const bottom = box.y + box.height < height ? box.y + box.height - 1 : height;
  return ring.some(({ x, y }) => x < left || x > right || y < top || y > bottom);
}

function isSameRegion(first, second) {
  const meanOffset = Math.abs(getNetArea(first) - getNetArea(second)) / first.perimeter;
  return meanOffset < MAX_CONSISTENT_OFFSET_PIXELS && isPartOf(first, second);
}

/** Whether COLOR_LEVEL and STRICT_LEVEL found equal regions, and WEAK_EDGE_LEVEL none better. */
function areLevelsConsistent(proposals, evidence) {
  const strongRegions = proposals.filter(({ level }) => level !== WEAK_EDGE_LEVEL);
  const isFoundAt = (level, region) =>
    strongRegions.some(
      (other) =>
        other.level === level &&
        other.support > MIN_CONSISTENT_SUPPORT &&
        isSameRegion(region, other),
    );
  const isConfirmed = (region) => isFoundAt(COLOR_LEVEL, region) && isFoundAt(STRICT_LEVEL, region);
  const plausibleRegions = proposals.filter((region) => isPlausibleMagnet(region, evidence));
  return (
    strongRegions.every((region) => region.frameFraction === 0 && isConfirmed(region)) &&
    selectRegions(plausibleRegions, evidence).every(isConfirmed)
  );
}

async function proposeInBox(cv, box, evidence, checkpoint) {
  const { edge, color } = evidence.cropMaps(box);
  const maps = { box, edge, color, ridgeMask: findRidges(cv, edge) };
  const proposeAtLevels = async (levels) => {
    const regions = [];
    for (const level of levels) {
      await checkpoint();
      const rings = proposeRings(cv, maps, level).filter((ring) => !isClipped(ring, box, evidence));
      for (const ring of rings) {
        await checkpoint();
        regions.push({ ...measureRegion(ring, evidence), level });
      }
    }
    return regions.filter((region) => hasMagnetSize(region, evidence));
  };

  const proposals = await proposeAtLevels([COLOR_LEVEL, WEAK_EDGE_LEVEL, STRICT_LEVEL]);
  return areLevelsConsistent(proposals, evidence)
    ? proposals
    : [...proposals, ...(await proposeAtLevels(INTERMEDIATE_LEVELS))];
}

/** Resolves to the measured regions that could be magnets, each with the `level` that found it. */
export async function proposeRegions(cv, evidence, checkpoint) {
  const proposals = [];
  for (const box of evidence.searchBoxes) {
    await checkpoint();
    proposals.push(
      ...(await cv.runInAsyncScope(() => proposeInBox(cv, box, evidence, checkpoint))),
    );
  }
  return proposals.filter((region) => isPlausibleMagnet(region, evidence));
}
