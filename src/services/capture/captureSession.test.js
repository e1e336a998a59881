import { FREE_MAGNET_LIMIT } from "@/constants/limits";
import { MAX_CANDIDATE_COUNT } from "@/constants/vision";
import { getShadowName, getThumbnailName } from "@/domain/assetNames";
import { getRectangleCorners } from "@/utils/geometry/quad";
import {
  startCapture,
  startSettledCapture,
  waitForState,
  waitUntilSettled,
} from "../../../test/captureSessions";
import { createTestMagnets, createTestServices } from "../../../test/factories";

const QUAD = [
  { x: 0.21, y: 0.2 },
  { x: 0.8, y: 0.27 },
  { x: 0.75, y: 0.83 },
  { x: 0.17, y: 0.7 },
];
// The fake's magnets lie in a row from y = 0.4 to 0.6.
const EMPTY_REGION = { x: 0.1, y: 0.1, width: 0.2, height: 0.2 };
const FIRST_MAGNET_REGION = { x: 0.1, y: 0.3, width: 0.3, height: 0.4 };

let services;
let assetStore;
let imageProcessor;

beforeEach(async () => {
  services = await createTestServices();
  ({ assetStore, imageProcessor } = services.adapters);
});

async function saveMagnets(session) {
  await session.saveSelected("Magnet");
  return Promise.all(session.getState().savedMagnetIds.map(services.magnets.getMagnet));
}

describe("reviewing", () => {
  test("outlines are ready before any cutout", async () => {
    imageProcessor.pauseCalls("renderCutout");
    const session = await startCapture(services);

    const { candidates } = await waitForState(session, ({ status }) => status === "ready");

    expect(candidates.map(({ cutout }) => cutout)).toEqual([null, null]);
  });

  test("undoing a removal returns the candidate to its position", async () => {
    const session = await startSettledCapture(services);
    const { candidates } = session.getState();
    session.removeCandidate(1);

    session.undoRemoval();

    expect(session.getState().candidates).toEqual(candidates);
  });
});

describe("marking", () => {
  test("an area on the empty surface adds a candidate", async () => {
    const session = await startSettledCapture(services);

    await session.addRegion(EMPTY_REGION);

    expect(session.getState().candidates).toHaveLength(3);
  });

  test("an area around a candidate replaces it at the same index", async () => {
    const session = await startSettledCapture(services);

    await session.addRegion(FIRST_MAGNET_REGION);

    expect(session.getState().candidates).toMatchObject([
      { id: 1, cropQuad: getRectangleCorners(FIRST_MAGNET_REGION) },
      { id: 2 },
    ]);
  });

  test("an area around several fragments replaces them all", async () => {
    const session = await startSettledCapture(services);

    await session.addQuad(QUAD);

    expect(session.getState().candidates).toMatchObject([{ cropQuad: QUAD }]);
  });

  test("a replacement is undone in one step", async () => {
    const session = await startSettledCapture(services);
    const { candidates } = session.getState();
    await session.addQuad(QUAD);

    session.undoRemoval();

    expect(session.getState().candidates).toEqual(candidates);
  });

  test("marked corners get the rectangle mask", async () => {
    const session = await startSettledCapture(services);

    await session.addQuad(QUAD);

    expect(session.getState().candidates[0].cropOptions.maskMode).toBe("rectangle");
  });

  test("a region without area is refused", async () => {
    const session = await startSettledCapture(services);

    const result = session.addRegion({ x: 0.5, y: 0.5, width: 0, height: 0 });

    await expect(result).rejects.toMatchObject({ code: "quadTooSmall" });
  });

  test("an area past the candidate limit is refused", async () => {
    imageProcessor.magnetCount = MAX_CANDIDATE_COUNT;
    const session = await startSettledCapture(services);

    await expect(session.addRegion(EMPTY_REGION)).rejects.toMatchObject({ code: "candidateLimit" });
  });
});

describe("saving", () => {
  test("only selected candidates are saved", async () => {
    const session = await startSettledCapture(services);
    const { cropQuad } = session.getState().candidates[1];

    session.setSelected([1], false);

    expect(await saveMagnets(session)).toMatchObject([{ name: "Magnet", cropQuad }]);
  });

  test("magnets from one photo share its original", async () => {
    const session = await startSettledCapture(services);
    const originalPath = session.getState().photo.name;

    expect(await saveMagnets(session)).toMatchObject([{ originalPath }, { originalPath }]);
  });

  test("corners marked in any order are saved exactly as drawn", async () => {
    imageProcessor.magnetCount = 0;
    const session = await startSettledCapture(services);

    await session.addQuad([QUAD[2], QUAD[0], QUAD[3], QUAD[1]]);

    expect(await saveMagnets(session)).toMatchObject([{ cropQuad: QUAD }]);
  });

  test("a candidate adjusted during its render is saved with the adjusted cutout", async () => {
    const resumeCalls = imageProcessor.pauseCalls("renderCutout");
    const session = await startCapture(services);
    await new Promise(setImmediate);
    const [{ cropOptions }] = session.getState().candidates;

    session.replaceCrop(1, { cropOptions: { ...cropOptions, quarterTurns: 1 } });
    resumeCalls();

    expect(await saveMagnets(session)).toMatchObject([{ aspectRatio: 0.5 }, { aspectRatio: 2 }]);
  });

  test("candidates past the free limit stay selected", async () => {
    await createTestMagnets(services, FREE_MAGNET_LIMIT - 1);
    const session = await startSettledCapture(services);

    expect(await session.saveSelected("Magnet")).toEqual({ unsavedCount: 1 });
    expect(session.getState().candidates).toMatchObject([{ id: 2, isSelected: true }]);
  });

  test("saving succeeds once a full disk has space again", async () => {
    assetStore.remainingWriteCount = 2;
    const session = await startSettledCapture(services);
    await expect(session.saveSelected("Magnet")).rejects.toMatchObject({ code: "storageFull" });

    assetStore.remainingWriteCount = Infinity;

    expect(await saveMagnets(session)).toHaveLength(2);
  });
});

describe("closing", () => {
  test("only the saved magnet's files remain", async () => {
    const session = await startSettledCapture(services);
    session.removeCandidate(1);
    const [{ originalPath, cutoutPath }] = await saveMagnets(session);

    await session.closeSession();

    expect(new Set(await assetStore.listNames())).toEqual(
      new Set([originalPath, cutoutPath, getThumbnailName(cutoutPath), getShadowName(cutoutPath)]),
    );
  });

  test("detection is aborted", async () => {
    const resumeCalls = imageProcessor.pauseCalls("detectCandidates");
    const session = await startCapture(services);

    session.closeSession();
    resumeCalls();

    expect(await waitUntilSettled(session)).toMatchObject({ error: { code: "cancelled" } });
  });

  test.each(["detectCandidates", "renderCutout"])(
    "no file remains if %s was running",
    async (methodName) => {
      const resumeCalls = imageProcessor.pauseCalls(methodName);
      const session = await startCapture(services);
      await new Promise(setImmediate);

      const closing = session.closeSession();
      resumeCalls();
      await closing;

      expect(await assetStore.listNames()).toEqual([]);
    },
  );

  test.each([1, 2, 3, 4, 5, 6])(
    "nothing remains if the disk fills after %i writes",
    async (writeCount) => {
      assetStore.remainingWriteCount = writeCount;
      const session = await startSettledCapture(services);
      await expect(session.saveSelected("Magnet")).rejects.toMatchObject({ code: "storageFull" });

      await session.closeSession();

      expect(await assetStore.listNames()).toEqual([]);
      expect(await services.collection.loadCollection()).toMatchObject({ magnet: [], hitMask: [] });
    },
  );

  test("no file remains if the records cannot be written", async () => {
    const session = await startSettledCapture(services);
    await services.queryRows(
      "CREATE TRIGGER rejectInsert BEFORE INSERT ON magnets BEGIN SELECT RAISE(ABORT, 'I/O'); END",
    );
    await expect(session.saveSelected("Magnet")).rejects.toThrow("I/O");

    await session.closeSession();

    expect(await assetStore.listNames()).toEqual([]);
  });
});
