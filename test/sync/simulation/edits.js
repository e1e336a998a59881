import times from "lodash/times";
import { createCutoutName, createPhotoName } from "@/domain/assetNames";
import { createTestDraft, createTestImage, createTestTransform } from "../../factories";

/** Writes an image and retains it until `saveRecord(assetName)` has settled, as the screens do. */
async function saveWithImage({ assets, adapters }, assetName, saveRecord) {
  const releaseAsset = assets.retainAssets([assetName]);
  try {
    await adapters.assetStore.writeBytes(assetName, createTestImage(assetName));
    await saveRecord(assetName);
  } finally {
    await releaseAsset();
  }
}

function captureMagnets({ device, random }) {
  return saveWithImage(device, createPhotoName(), async (originalPath) => {
    const createDraft = () => createTestDraft(device, { originalPath });
    await device.magnets.createMagnets(
      await Promise.all(times(random.pickItem([1, 2]), createDraft)),
    );
  });
}

function createPhotoBoard({ device, name }) {
  return saveWithImage(device, createPhotoName(), (backgroundRef) =>
    device.boards.createBoard(name, { backgroundType: "photo", backgroundRef }),
  );
}

function recropMagnet({ device, magnetId }) {
  return saveWithImage(device, createCutoutName(), (cutoutPath) =>
    device.magnets.replaceCutout(magnetId, { cutoutPath }),
  );
}

function moveMagnet({ device, random, boardId, magnetId }) {
  const transform = createTestTransform(magnetId, { x: random.getNumber(0, 1) });
  return device.boards.saveArrangement(boardId, { transforms: [transform] });
}

const renameMagnet = ({ device, magnetId, name }) =>
  device.magnets.updateMagnets([magnetId], { name });
const deleteMagnet = ({ device, magnetId }) => device.magnets.deleteMagnets([magnetId]);
const renameBoard = ({ device, boardId, name }) => device.boards.renameBoard(boardId, name);
const deleteBoard = ({ device, boardId }) => device.boards.deleteBoard(boardId);
const removeFromBoard = ({ device, boardId, magnetId }) =>
  device.boards.saveArrangement(boardId, { removedMagnetIds: [magnetId] });

// An edit that is listed several times is that many times as likely.
const EDITS = [
  ...[captureMagnets, createPhotoBoard, deleteMagnet, renameBoard, deleteBoard],
  ...times(2, () => [recropMagnet, renameMagnet, removeFromBoard]).flat(),
  ...times(5, () => moveMagnet),
];

/** Makes one random edit through the services of `device`. */
export async function applyRandomEdit(device, random) {
  const { magnet: magnets, board: boards } = await device.collection.loadCollection();
  const context = { device, random, name: `Name ${random.getNumber(0, 1)}` };
  if (magnets.length === 0) {
    return captureMagnets(context);
  }
  if (boards.length === 0) {
    return createPhotoBoard(context);
  }
  const targets = { magnetId: random.pickItem(magnets).id, boardId: random.pickItem(boards).id };
  return random.pickItem(EDITS)({ ...context, ...targets });
}
