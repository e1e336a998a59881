import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { getMeanPoint } from "@/utils/geometry/point";
import { isPointInPolygon } from "@/utils/geometry/polygon";
import { loadNodeBackend, loadNodeOpenCv } from "../../test/nodeOpenCv";
import { detectScene, openScene } from "../../test/vision/openScene";
import { scoreCandidates } from "../../test/vision/scoreCandidates";
import { convertToPixels } from "./photoCoordinates";

afterEach(() => jest.restoreAllMocks());

describe("a tilted photo of six magnets", () => {
  let scene;
  let candidates;

  beforeAll(async () => {
    ({ scene, candidates } = await detectScene({
      width: 1280,
      height: 960,
      magnets: 6,
      tiltDegrees: 30,
    }));
  });

  test("gives every magnet its outline and true proportions", async () => {
    const scores = scoreCandidates(await loadNodeOpenCv(), scene, candidates);

    expect(scores.filter(({ needsNoFix }) => !needsNoFix)).toEqual([]);
  });

  test("lists the candidates in reading order", () => {
    const magnetIndexes = candidates.map(({ cropQuad }) => {
      const center = getMeanPoint(convertToPixels(cropQuad, scene));
      return scene.magnets.findIndex(({ outline }) => isPointInPolygon(center, outline));
    });

    expect(magnetIndexes).toEqual([0, 1, 2, 3, 4, 5]);
  });
});

test("an empty surface gives no candidates", async () => {
  expect(await detectScene({ magnets: 0 })).toMatchObject({ candidates: [], isTruncated: false });
});

test("more magnets than the limit are reported as truncated", async () => {
  const magnets = Array(MAX_CANDIDATE_COUNT + 2).fill({ shape: "rectangle" });

  const { candidates, isTruncated } = await detectScene({
    width: 1024,
    height: 768,
    magnets,
    fillRatio: 0.85,
  });

  expect([candidates.length, isTruncated]).toEqual([MAX_CANDIDATE_COUNT, true]);
});

test("a timer can cancel a running detection", async () => {
  const { processor, photo } = await openScene({ magnets: 4 });
  await processor.getPhotoSize(photo.name);
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 5);

  const promise = processor.detectCandidates(photo, { signal: controller.signal });

  await expect(promise).rejects.toMatchObject({ code: "cancelled" });
});

describe("an undecodable photo", () => {
  const INVALID_PHOTO = { name: "invalid.jpg" };
  let context;

  beforeEach(async () => {
    context = await openScene();
    await context.assetStore.writeBytes(INVALID_PHOTO.name, Uint8Array.of(1, 2, 3));
  });

  test("rejects with unreadableImage", async () => {
    const promise = context.processor.detectCandidates(INVALID_PHOTO);

    await expect(promise).rejects.toMatchObject({ code: "unreadableImage" });
  });

  test("does not block the next call", async () => {
    const { processor, photo } = context;

    const [, nextResult] = await Promise.allSettled([
      processor.detectCandidates(INVALID_PHOTO),
      processor.getPhotoSize(photo.name),
    ]);

    expect(nextResult.value).toEqual({ width: 640, height: 480 });
  });
});

test("releasePhoto waits for the calls before it", async () => {
  const { processor, photo, candidates } = await detectScene();

  const [result] = await Promise.all([processor.detectCandidates(photo), processor.releasePhoto()]);

  expect(result.candidates).toEqual(candidates);
});

test("a cached cutout and its decoded file give the same hit mask", async () => {
  const { processor, candidates, renderCrop } = await detectScene({ magnets: [{ shape: "disc" }] });
  await renderCrop(candidates[0], { maskMode: "rectangle" });
  await renderCrop(candidates[0]);
  const cachedResult = await processor.renderDerivatives("cutout.png");

  await processor.releasePhoto();

  expect(await processor.renderDerivatives("cutout.png")).toEqual(cachedResult);
});

test("no OpenCV object outlives releasePhoto", async () => {
  const backend = await loadNodeBackend();
  const factoryNames = Object.keys(backend).filter((name) =>
    /^(create|allocate).*(Matrix|Contour|Vector)$|^readVector$/.test(name),
  );
  const spies = factoryNames.map((name) => jest.spyOn(backend, name));
  const { processor, candidates, renderCrop } = await detectScene();
  await renderCrop(candidates[0]);
  await processor.renderDerivatives("cutout.png");

  await processor.releasePhoto();

  const objects = spies.flatMap((spy) => spy.mock.results.flatMap(({ value }) => value));
  expect(new Set(objects.map((object) => object.isDeleted()))).toEqual(new Set([true]));
});
