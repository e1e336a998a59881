import times from "lodash/times";
import { createCutoutName, createPhotoName } from "@/domain/assetNames";
import { getImageSignature } from "@/domain/sync/cloudContent";
import { createServices } from "@/services/createServices";
import { getRectangleCorners } from "@/utils/geometry/quad";
import { createTestAdapters } from "./createTestAdapters";

/** Returns content that is unique to `assetName` and passes sync's check of the image format. */
export function createTestImage(assetName) {
  return Uint8Array.of(...getImageSignature(assetName), ...new TextEncoder().encode(assetName));
}

/** Returns the services, plus `adapters` and `queryRows(sql)` for looking at what was stored. */
export async function createTestServices({
  adapters = createTestAdapters(),
  settings = {},
  getTime,
} = {}) {
  const services = await createServices(adapters, { getTime });
  await services.settings.updateSettings(settings);
  const connection = await adapters.openDatabase();
  return { ...services, adapters, queryRows: connection.getAllAsync };
}

/** Writes a magnet's image files and returns the draft that `createMagnets` takes. */
export async function createTestDraft({ adapters }, fields = {}) {
  const draft = {
    name: "Colosseum",
    cutoutPath: createCutoutName(),
    originalPath: createPhotoName(),
    cropQuad: getRectangleCorners({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 }),
    cropOptions: { maskMode: "outline", quarterTurns: 0, straightenDegrees: 0 },
    aspectRatio: 1.5,
    ...fields,
  };
  await adapters.assetStore.writeBytes(draft.cutoutPath, createTestImage(draft.cutoutPath));
  await adapters.assetStore.writeBytes(draft.originalPath, createTestImage(draft.originalPath));
  return draft;
}

export async function createTestMagnet(services, fields) {
  const [magnet] = await services.magnets.createMagnets([await createTestDraft(services, fields)]);
  return magnet;
}

export async function createTestMagnets(services, magnetCount, fields) {
  const drafts = await Promise.all(
    times(magnetCount, (index) =>
      createTestDraft(services, { name: `Magnet ${index}`, ...fields }),
    ),
  );
  return services.magnets.createMagnets(drafts);
}

export function createTestTransform(magnetId, fields) {
  return { magnetId, x: 0.5, y: 0.5, scale: 1, rotation: 0, z: 0, ...fields };
}

export async function createTestBoard(services, { name = "Kitchen", magnetIds = [] } = {}) {
  const board = await services.boards.createBoard(name);
  const transforms = magnetIds.map((magnetId, index) =>
    createTestTransform(magnetId, { z: index }),
  );
  await services.boards.saveArrangement(board.id, { transforms });
  return board;
}
