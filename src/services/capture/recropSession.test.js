import { getRectangleCorners } from "@/utils/geometry/quad";
import { waitUntilSettled } from "../../../test/captureSessions";
import { createTestBoard, createTestMagnet, createTestServices } from "../../../test/factories";

const NEW_QUAD = getRectangleCorners({ x: 0.1, y: 0.1, width: 0.3, height: 0.4 });

let services;
let assetStore;
let magnet;

beforeEach(async () => {
  services = await createTestServices();
  ({ assetStore } = services.adapters);
  magnet = await createTestMagnet(services, { place: "Rome" });
});

async function startChangedRecrop() {
  const session = services.capture.startRecrop(magnet.id);
  await waitUntilSettled(session);
  await session.addQuad(NEW_QUAD);
  return session;
}

test("the stored crop is the only candidate", async () => {
  const { candidates } = await waitUntilSettled(services.capture.startRecrop(magnet.id));

  expect(candidates).toMatchObject([
    { cropQuad: magnet.cropQuad, cropOptions: magnet.cropOptions },
  ]);
});

test("saveCrop replaces the crop and keeps the details", async () => {
  const session = await startChangedRecrop();

  await session.saveCrop();

  expect(await services.magnets.getMagnet(magnet.id)).toMatchObject({
    name: magnet.name,
    place: "Rome",
    originalPath: magnet.originalPath,
    cropQuad: NEW_QUAD,
  });
});

test("saveCrop keeps the placements", async () => {
  await createTestBoard(services, { magnetIds: [magnet.id] });
  const { placement } = await services.collection.loadCollection();
  const session = await startChangedRecrop();

  await session.saveCrop();

  expect(await services.collection.loadCollection()).toMatchObject({ placement });
});

test("saveCrop removes the previous cutout", async () => {
  const session = await startChangedRecrop();

  await session.saveCrop();

  expect(await assetStore.hasFile(magnet.cutoutPath)).toBe(false);
});

test("closing without saving leaves the files as they were", async () => {
  const expectedNames = await assetStore.listNames();
  const session = await startChangedRecrop();

  await session.closeSession();

  expect(await assetStore.listNames()).toEqual(expectedNames);
});

test("no file remains when the magnet is deleted during the re-crop", async () => {
  const session = await startChangedRecrop();
  await services.magnets.deleteMagnets([magnet.id]);
  await expect(session.saveCrop()).rejects.toMatchObject({ code: "magnetNotFound" });

  await session.closeSession();

  expect(await assetStore.listNames()).toEqual([]);
});

test("an original that has not been downloaded fails the session", async () => {
  await assetStore.removeFile(magnet.originalPath);

  const state = await waitUntilSettled(services.capture.startRecrop(magnet.id));

  expect(state).toMatchObject({ status: "failed", error: { code: "originalMissing" } });
});
