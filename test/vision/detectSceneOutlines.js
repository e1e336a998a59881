import { detectOutlines } from "@/vision/detection/detectOutlines";
import { decodeImage } from "../nodeImageProcessor";
import { loadNodeOpenCv } from "../nodeOpenCv";
import { createScene } from "../scenes/createScene";
import { getOutlineIou } from "./scoreCandidates";

export async function detectJpegOutlines(jpeg, region) {
  const cv = await loadNodeOpenCv();
  const { pixels, ...size } = await decodeImage(jpeg, 3);
  return cv.runInAsyncScope(() => {
    const image = cv.createMatrix({ ...size, channelCount: 3, depth: "uint8" }, pixels);
    return detectOutlines(cv, image, { region, checkpoint: async () => {} });
  });
}

/** Generates a scene. Returns its `detections` and `minIou`, the worst match among its magnets. */
export async function detectSceneOutlines(options) {
  const cv = await loadNodeOpenCv();
  const scene = await createScene(options);
  const detections = await detectJpegOutlines(scene.jpeg);
  const ious = scene.magnets.map((magnet) =>
    Math.max(
      0,
      ...detections.map(({ outline }) => getOutlineIou(cv, scene, magnet.outline, outline)),
    ),
  );
  return { scene, detections, minIou: Math.min(...ious) };
}
