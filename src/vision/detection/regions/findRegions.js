import maxBy from "lodash/maxBy";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { findOpenings } from "./findOpenings";
import { joinHoles } from "./joinHoles";
import { measureRegion } from "./measureRegion";
import { isPlausibleMagnet, removeClutter } from "./plausibility";
import { proposeRegions } from "./proposeRegions";
import { isPartOf, selectRegions } from "./selectRegions";
import { splitAtNecks } from "./splitAtNecks";

const PRINT_AREA_FRACTION = { min: 0.5, max: 0.98 };
const MIN_ENCLOSURE_FRACTION = 0.01;
const MIN_PRINT_SOLIDITY = 0.7;
const CONVEX_SOLIDITY = 0.9;

/** The coloured part inside `region`, which may have a low-contrast border around it. */
function findPrint(region, prints) {
  const innerPrints = prints.filter(
    (print) =>
      print.solidity > MIN_PRINT_SOLIDITY &&
      print.area > PRINT_AREA_FRACTION.min * region.area &&
      print.area < PRINT_AREA_FRACTION.max * region.area &&
      isPartOf(print, region),
  );
  return maxBy(innerPrints, ({ area, solidity }) => area / solidity);
}

/** Returns the magnets in `region`, each with its `holes`. */
function separateMagnets(cv, region, evidence) {
  const addOpenings = (part) => ({ ...part, ...findOpenings(cv, part, evidence) });
  const whole = addOpenings(region);
  // The surface that a circle of touching magnets encloses looks like a hole.
  const enclosures = whole.holes.filter(
    (hole) => getPolygonArea(hole) > MIN_ENCLOSURE_FRACTION * region.area,
  );
  const opened =
    enclosures.length > 0 ? measureRegion(joinHoles(region.ring, enclosures), evidence) : region;
  const parts = splitAtNecks(opened, evidence);
  return parts.length > 1
    ? parts.filter((part) => isPlausibleMagnet(part, evidence)).map(addOpenings)
    : [whole];
}

/** Resolves to one `{ ring, holes, isConvex, printRing }` for each magnet, in working pixels. */
export async function findRegions(cv, evidence, checkpoint) {
  const proposals = await proposeRegions(cv, evidence, checkpoint);
  const magnets = [];
  for (const region of selectRegions(proposals, evidence)) {
    await checkpoint();
    magnets.push(...separateMagnets(cv, region, evidence));
  }

  const prints = proposals.filter(({ level }) => !level.minEdge);
  return removeClutter(magnets, evidence).map((magnet) => ({
    ring: magnet.ring,
    holes: magnet.holes,
    isConvex: magnet.solidity > CONVEX_SOLIDITY,
    printRing: findPrint(magnet, prints)?.ring,
  }));
}
