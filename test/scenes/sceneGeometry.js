import { createCamera } from "./camera";
import { layOutMagnets } from "./layOutMagnets";
import { createRectangle } from "./shapes";

/**
 * Returns the camera's `projectPoint` and the `magnets`. Each has `projectRing(ring, elevationMm)`,
 * which maps a ring from its front view to pixels. The default elevation is that of its face.
 */
export function createSceneGeometry(options, random) {
  const layout = layOutMagnets(options, random);
  const surfacePoints = layout.flatMap((magnet) => magnet.positionRing(magnet.frontalRings[0]));
  const projectPoint = createCamera(surfacePoints, options);
  const magnets = layout.map((magnet) => ({
    ...magnet,
    projectRing: (ring, elevationMm = options.thicknessMm) =>
      magnet.positionRing(ring).map((point) => projectPoint(point, elevationMm)),
  }));
  return { magnets, projectPoint };
}

export function getGroundTruth({ shape, widthMm, heightMm, frontalRings, projectRing }) {
  const [outline, ...holes] = frontalRings.map((ring) => projectRing(ring));
  const corners = projectRing(createRectangle(widthMm, heightMm));
  return { shape, outline, holes, corners, aspectRatio: widthMm / heightMm, frontalRings };
}
