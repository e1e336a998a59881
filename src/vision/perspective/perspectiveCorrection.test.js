import * as fc from "fast-check";
import { createArc } from "@/utils/geometry/ellipse";
import { createSquareToQuad, transformPoints } from "@/utils/geometry/homography";
import { addPoints, getDistance } from "@/utils/geometry/point";
import { getSignedArea } from "@/utils/geometry/polygon";
import { anyView } from "../../../test/vision/anyView";
import { createPoints } from "../../../test/vision/createPoints";
import { getDistortion } from "../../../test/vision/getDistortion";
import { projectMagnets } from "../../../test/vision/projectMagnets";
import { estimatePlanePose } from "./estimatePlanePose";
import { fitQuad } from "./fitQuad";
import { frameMagnet } from "./frameMagnet";

const listShapes = (...shapes) => shapes.map((shape) => ({ shape }));
const LEVEL_RECTANGLE = { shape: "rectangle", widthMm: 75, heightMm: 50, rotationDegrees: 0 };

async function correctScene(options, exifOverrides) {
  const { magnets, ...truePhoto } = projectMagnets(options);
  const photo = { ...truePhoto, ...exifOverrides };
  const shapes = magnets.map(({ measuredOutline: outline }) => ({
    outline,
    quad: fitQuad(outline, photo),
  }));
  const pose = await estimatePlanePose(shapes, photo, async () => {});
  const frames = shapes.map((shape) => frameMagnet(shape, pose, photo));
  const distortion = Math.max(
    ...frames.map((frame, index) => getDistortion(magnets[index], frame)),
  );
  return { magnets, pose, frames, distortion };
}

function checkEveryView(options, checkResult) {
  const property = fc.asyncProperty(anyView, async (view) => {
    checkResult(await correctScene({ ...view, ...options }));
  });
  return fc.assert(property, { seed: 1, numRuns: 15 });
}

test("a lone rectangle gets its true proportions", () =>
  checkEveryView({ magnets: listShapes("roundedRectangle") }, ({ distortion }) => {
    expect(distortion).toBeLessThan(0.005);
  }));

test("a rectangle corrects its round and irregular neighbours", () =>
  checkEveryView({ magnets: listShapes("disc", "rectangle", "irregular") }, ({ distortion }) => {
    expect(distortion).toBeLessThan(0.015);
  }));

test("two trapezoids do not bias the pose of one rectangle", () =>
  checkEveryView(
    { magnets: listShapes("trapezoid", "rectangle", "trapezoid") },
    ({ distortion }) => {
      expect(distortion).toBeLessThan(0.015);
    },
  ));

test("a small rectangle is corrected without amplifying its noise", () =>
  checkEveryView({ magnets: listShapes("rectangle"), fillRatio: 0.15 }, ({ distortion }) => {
    expect(distortion).toBeLessThan(0.05);
  }));

test("without a rectangle there is no pose", () =>
  checkEveryView({ magnets: listShapes("oval", "irregular") }, ({ pose }) => {
    expect(pose).toBeNull();
  }));

test("a frame is never mirrored", () =>
  checkEveryView({ magnets: listShapes("rectangle", "oval") }, ({ frames }) => {
    frames.forEach(({ corners }) => expect(getSignedArea(corners)).toBeGreaterThan(0));
  }));

test("a lone oval stays an oval", async () => {
  const { frames } = await correctScene({ magnets: [{ ...LEVEL_RECTANGLE, shape: "oval" }] });

  expect(frames[0].aspectRatio).toBeCloseTo(1.5);
});

test("a lone trapezoid that needs an implausible tilt stays a trapezoid", async () => {
  const { distortion } = await correctScene({ magnets: listShapes("trapezoid"), fillRatio: 0.25 });

  expect(distortion).toBeLessThan(0.001);
});

test("a round neighbour reveals a trapezoid seen from the front", async () => {
  const magnets = listShapes("trapezoid", "disc").map((magnet) => ({
    ...magnet,
    rotationDegrees: 90,
  }));

  const { pose } = await correctScene({ magnets, fillRatio: 0.95 }, { focalLength35mm: null });

  expect(pose).toBeNull();
});

test("the focal length is recovered without EXIF when both pairs of edges converge", async () => {
  const view = { focalLength35mm: 52, tiltDegrees: 35, tiltAxisDegrees: 40 };

  const { pose } = await correctScene(
    { ...view, magnets: [LEVEL_RECTANGLE] },
    { focalLength35mm: null },
  );

  expect(pose.focalLength35mm / 52).toBeCloseTo(1, 1);
});

test.each([null, 0, 65535])(
  "parallel edges are stable with the EXIF focal length %s",
  async (focalLength35mm) => {
    const { distortion } = await correctScene(
      { tiltDegrees: 25, magnets: [LEVEL_RECTANGLE] },
      { focalLength35mm },
    );

    expect(distortion).toBeLessThan(0.05);
  },
);

test("an EXIF focal length that contradicts the edges is overruled", async () => {
  const view = { focalLength35mm: 60, tiltDegrees: 35, tiltAxisDegrees: 40 };

  const { distortion } = await correctScene({ ...view, magnets: 3 }, { focalLength35mm: 26 });

  expect(distortion).toBeLessThan(0.01);
});

test.each([
  [40, 0],
  [-40, 0],
  [50, 3],
])(
  "a rectangle turned by %i° is levelled with its corner %i at top left",
  async (rotationDegrees, cornerIndex) => {
    const { magnets, frames } = await correctScene({
      magnets: [{ ...LEVEL_RECTANGLE, rotationDegrees }],
    });

    expect(getDistance(frames[0].corners[0], magnets[0].corners[cornerIndex])).toBeLessThan(1);
  },
);

test.each(["oval", "trapezoid"])("the %s beside a rectangle is levelled too", async (shape) => {
  const magnets = [LEVEL_RECTANGLE, { ...LEVEL_RECTANGLE, shape, rotationDegrees: 20 }];

  const { frames } = await correctScene({ magnets, tiltDegrees: 20 });

  expect(frames[1].aspectRatio).toBeCloseTo(1.5, 1);
});

test("correction never increases the distortion of an arch with three straight sides", async () => {
  const top = createArc(0.5, Math.PI, Math.PI).map((point) => addPoints(point, { x: 0.5, y: 0.5 }));
  const arch = [...top, ...createPoints(1, 1.4, 0, 1.4)];
  const property = fc.asyncProperty(anyView, async (view) => {
    const { magnets, ...photo } = projectMagnets({
      ...view,
      magnets: [{ widthMm: 50, heightMm: 70 }],
    });
    const unitArch = arch.map(({ x, y }) => ({ x, y: y / 1.4 }));
    const outline = transformPoints(createSquareToQuad(magnets[0].corners), unitArch);
    const shape = { outline, frontalRings: [arch], quad: fitQuad(outline, photo) };

    const pose = await estimatePlanePose([shape], photo, async () => {});

    const [after, before] = [pose, null].map((usedPose) =>
      getDistortion(shape, frameMagnet(shape, usedPose, photo)),
    );
    expect(after).toBeLessThan(before + 0.02);
  });
  await fc.assert(property, { seed: 3, numRuns: 15 });
});
