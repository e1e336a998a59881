import maxBy from "lodash/maxBy";
import { findOpenings } from "./findOpenings";
import { measureRegion } from "./measureRegion";
import { isPlausibleMagnet, removeClutter } from "./plausibility";
import { findRidges, proposeRings } from "./proposeRings";
import { isPartOf, selectRegions } from "./selectRegions";
import { splitAtNecks } from "./splitAtNecks";

// No one threshold suits every magnet, so each level proposes regions and the best are selected.
// Thresholds are in standard deviations of the surface, and radii in working pixels.
const LEVELS = [
  // Colour alone ignores shadows and keeps thin parts.
  { minColor: 4, openingRadius: 1, findsPrints: true },
  // Faint edges alone find white on white.
  { minEdge: 4, gapRadius: 2, openingRadius: 2 },
  // Clear edges alone work under glare, in deep shade and on a second surface.
  { minEdge: 8, gapRadius: 1, openingRadius: 2 },
  // A wide opening detaches grain, seams and grout lines.
  { minEdge: 5, minColor: 3, openingRadius: 6 },
  { minEdge: 7, minColor: 6, openingRadius: 2 },
  { minColor: 9, openingRadius: 4 },
  // High thresholds separate neighbours.
  { minEdge: 18, minColor: 14, openingRadius: 1, findsPrints: true },
];

const PRINT_AREA_SHARE = { min: 0.6, max: 0.98 };
const PRINT_STRIDE = 3;
const MIN_PRINT_SOLIDITY = 0.9;

/** A convex, strongly coloured proposal inside `region`, which may have a pale border around it. */
function findPrint(region, prints) {
  const innerPrints = prints.filter(
    (print) =>
      print.solidity > MIN_PRINT_SOLIDITY &&
      print.area > PRINT_AREA_SHARE.min * region.area &&
      print.area < PRINT_AREA_SHARE.max * region.area &&
      isPartOf(print, region),
  );
  return maxBy(innerPrints, "compactness");
}

async function proposeRegions(cv, evidence, checkpoint) {
  const ridgeMask = findRidges(cv, evidence.edge);
  const proposals = [];
  for (const level of LEVELS) {
    await checkpoint();
    for (const ring of proposeRings(cv, { ...evidence, ridgeMask }, level)) {
      await checkpoint();
      proposals.push({ ...measureRegion(ring, evidence), level });
    }
  }
  return proposals.filter((region) => isPlausibleMagnet(region, evidence));
}

/** Resolves to one `{ ring, holes, printRing }` for each magnet, in working pixels. */
export async function findRegions(cv, evidence, checkpoint) {
  const proposals = await proposeRegions(cv, evidence, checkpoint);
  const prints = proposals.filter(({ level }) => level.findsPrints);

  const parts = [];
  for (const region of selectRegions(proposals, evidence)) {
    await checkpoint();
    parts.push(
      ...splitAtNecks(region, evidence).filter((part) => isPlausibleMagnet(part, evidence)),
    );
  }

  const regions = [];
  for (const part of removeClutter(parts, evidence)) {
    await checkpoint();
    regions.push({
      ...findOpenings(cv, part, evidence),
      isConvex: part.solidity > MIN_PRINT_SOLIDITY,
      printRing: findPrint(part, prints)?.ring.filter((_, index) => index % PRINT_STRIDE === 0),
    });
  }
  return regions;
}
