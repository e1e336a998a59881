import sortBy from "lodash/sortBy";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { getPolygonArea } from "@/utils/geometry/polygon";
import { detectOutlines } from "../detection/detectOutlines";
import { estimatePlanePose } from "../perspective/estimatePlanePose";
import { fitQuad } from "../perspective/fitQuad";
import { createCandidate } from "./createCandidate";
import { sortInReadingOrder } from "./sortInReadingOrder";

/** Also returns `plane`, the photo's `{ shapes, pose }`, for candidates that are added by hand. */
export async function detectCandidates({ cv, image, photo, checkpoint }) {
  const detections = await detectOutlines(cv, image, { checkpoint });
  const isTruncated = detections.length > MAX_CANDIDATE_COUNT;
  const keptDetections = isTruncated
    ? sortBy(detections, ({ outline }) => getPolygonArea(outline)).slice(-MAX_CANDIDATE_COUNT)
    : detections;

  const shapes = [];
  for (const detection of keptDetections) {
    await checkpoint();
    shapes.push({ ...detection, quad: fitQuad(detection.outline, photo) });
  }
  const pose = await estimatePlanePose(shapes, photo, checkpoint);

  const candidates = [];
  for (const shape of shapes) {
    await checkpoint();
    candidates.push(createCandidate(cv, shape, pose, photo));
  }
  return { candidates: sortInReadingOrder(candidates), isTruncated, plane: { shapes, pose } };
}
