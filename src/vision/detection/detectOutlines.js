import { getPolygonArea } from "@/utils/geometry/polygon";
import { getColorEvidence } from "./colorEvidence";
import { getEdgeEvidence, getGradients, measureTexture } from "./edgeEvidence";
import { findSurface } from "./findSurface";
import { convertToLogColor, getBlackOffsets } from "./logColor";
import { createFrameMask, createValueReader, sampleColors, scaleSize } from "./matrixHelpers";
import { createProfileReader } from "./profiles";
import { getRidgeMask, proposeRegions } from "./proposeRegions";
import { snapToNearestEdge, snapToSilhouette } from "./refineRing";
import { removeSideWall } from "./removeSideWall";
import { splitAtNecks } from "./splitAtNecks";
import { findPaleBorder } from "./findPaleBorder";
import { findHoles } from "./findHoles";
import { scoreRegion } from "./scoreRegion";
import { findCore, removeClutter, selectRegions } from "./selectRegions";
import { getMedianColor } from "./statistics";

const WORKING_LONG_EDGE_PIXELS = 768;
const LEVELS = [
  { edge: 4, color: 1000, gap: 2 },
  { edge: 1000, color: 4, radius: 1 },
  { edge: 6, color: 5 },
  { edge: 5, color: 3.5, radius: 7 },
  { edge: 8, color: 1000, gap: 1 },
  { edge: 10, color: 9 },
  { edge: 22, color: 18 },
];

export function detectOutlines(cv, photo, { region, checkpoint }) {
  return cv.runInAsyncScope(async () => {
    const image = region ? cv.cropMatrix(photo, region) : photo;
    const scale = Math.min(1, WORKING_LONG_EDGE_PIXELS / Math.max(image.width, image.height));
    const working = cv.resizeMatrix(image, scaleSize(image, scale), "area");
    const frameMask = createFrameMask(
      cv,
      working,
      Math.floor(0.04 * Math.min(working.width, working.height)),
    );
    const surfaceRgb = getMedianColor(sampleColors(cv, working, frameMask));
    const blackOffsets = getBlackOffsets(surfaceRgb);
    const levelStep = 1 / (surfaceRgb[1] + blackOffsets[1]);
    const logImage = convertToLogColor(cv, working, blackOffsets);
    const gradients = getGradients(cv, logImage);
    const texture = measureTexture(cv, gradients, frameMask, levelStep);
    const edge = getEdgeEvidence(cv, gradients, texture);
    await checkpoint();
    const surfaceMask = findSurface(cv, logImage, edge, levelStep);
    const { color, darkness } = getColorEvidence(cv, logImage, surfaceMask, levelStep);
    const evidence = { edge, color, darkness, ridgeMask: getRidgeMask(cv, edge) };
    const maps = {
      getDarkness: createValueReader(cv, darkness),
      getEdge: createValueReader(cv, edge),
      getColor: createValueReader(cv, color),
      width: edge.width,
      height: edge.height,
    };
    const regions = LEVELS.flatMap((thresholds, level) =>
      proposeRegions(cv, evidence, thresholds).map((ring) => ({
        level,
        ...scoreRegion(ring, maps),
      })),
    );
    const readProfile = createProfileReader(
      { ...image, pixels: cv.readMatrix(image) },
      { blackOffsets, ...texture },
    );
    const context = { readProfile, getColor: maps.getColor, scale };
    const enlarge = (ring) => ring.map(({ x, y }) => ({ x: x / scale, y: y / scale }));
    const finish = (ring) =>
      snapToNearestEdge(ring, context).map(({ x, y }) => ({
        x: x + (region?.x ?? 0),
        y: y + (region?.y ?? 0),
      }));
    const selected = selectRegions(regions, maps).flatMap((item) => {
      const parts = item.solidity < 0.95 ? splitAtNecks(item.ring, maps) : [item.ring];
      return parts.length > 1 ? parts.map((part) => scoreRegion(part, maps)) : item;
    });
    return removeClutter(selected, maps).map((item) => {
      const core = findCore(item, regions);
      const border = core && findPaleBorder(enlarge(core.ring), context);
      const { ring, holes } = findHoles(cv, item, evidence, maps);
      const snapped = snapToSilhouette(enlarge(ring), context);
      const silhouette =
        border && getPolygonArea(border) > 1.01 * getPolygonArea(snapped) ? border : snapped;
      return {
        outline: finish(1 ? removeSideWall(silhouette, context) : silhouette),
        holes: holes.map((hole) => finish(snapToNearestEdge(enlarge(hole), context, { reach: 5 }))),
      };
    });
  });
}
