import { Asset } from "expo-asset";
import times from "lodash/times";
import { createCutoutName, createPhotoName } from "@/domain/assetNames";
import { completeCropOptions } from "@/vision/cropOptions";
import { SAMPLE_BOARDS } from "./sampleBoards";
import { SAMPLE_MAGNETS } from "./sampleMagnets";

async function copyAsset(source, assetStore, name) {
  const response = await fetch(Asset.fromModule(source).uri);
  await assetStore.writeBytes(name, new Uint8Array(await response.arrayBuffer()));
  return name;
}

async function createDraft({ cutout, original, rings, ...fields }, assetStore) {
  return {
    ...fields,
    cropOptions: completeCropOptions({ rings, rectifiedAspectRatio: fields.aspectRatio }),
    cutoutPath: await copyAsset(cutout, assetStore, createCutoutName()),
    originalPath: await copyAsset(original, assetStore, createPhotoName()),
  };
}

/** `magnets` are in the order of SAMPLE_MAGNETS. A pose whose magnet is absent is left out. */
function createTransforms(poses, magnets) {
  return Object.entries(poses).flatMap(([sampleId, pose], z) => {
    const magnet = magnets[SAMPLE_MAGNETS.findIndex(({ id }) => id === sampleId)];
    return magnet ? [{ magnetId: magnet.id, ...pose, z }] : [];
  });
}

/** Saves `magnetCount` magnets, repeating the samples as needed, and up to four boards. */
export async function createSampleCollection(services, assetStore, { magnetCount, boardCount }) {
  const drafts = await Promise.all(
    SAMPLE_MAGNETS.slice(0, magnetCount).map((sample) => createDraft(sample, assetStore)),
  );
  const repeatedDrafts = times(magnetCount, (index) => drafts[index % drafts.length]);
  const magnets = await services.magnets.createMagnets(repeatedDrafts);

  for (const sample of SAMPLE_BOARDS.slice(0, boardCount)) {
    const background = { backgroundType: "builtin", backgroundRef: sample.backgroundRef };
    const board = await services.boards.createBoard(sample.name, background);
    const transforms = createTransforms(sample.poses, magnets);
    await services.boards.saveArrangement(board.id, { transforms });
  }
}
