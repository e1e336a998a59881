import { Asset } from "expo-asset";
import times from "lodash/times";
import { createCutoutName, createPhotoName } from "@/domain/assetNames";
import { computeLayout } from "@/domain/layouts";
import { DEFAULT_CROP_OPTIONS } from "@/vision/cropOptions";
import { SAMPLE_MAGNETS } from "./sampleMagnets";

const SCATTER_SEED = 5;

const SAMPLE_BOARDS = [
  { name: "Kitchen", backgroundRef: "steel", startIndex: 0, magnetCount: 9 },
  { name: "Favourites", backgroundRef: "mint", startIndex: 0, magnetCount: 3 },
  { name: "Japan 2024", backgroundRef: "cream", startIndex: 6, magnetCount: 3 },
  { name: "Far from home", backgroundRef: "cork", startIndex: 9, magnetCount: 7 },
];

async function copyAsset(source, assetStore, name) {
  const response = await fetch(Asset.fromModule(source).uri);
  await assetStore.writeBytes(name, new Uint8Array(await response.arrayBuffer()));
  return name;
}

async function createDraft({ cutout, original, rings, ...fields }, assetStore) {
  return {
    ...fields,
    cropOptions: { ...DEFAULT_CROP_OPTIONS, rings, rectifiedAspectRatio: fields.aspectRatio },
    cutoutPath: await copyAsset(cutout, assetStore, createCutoutName()),
    originalPath: await copyAsset(original, assetStore, createPhotoName()),
  };
}

function arrangeMagnets(magnets) {
  const items = magnets.map((magnet) => ({ ...magnet, magnetId: magnet.id, scale: 1 }));
  return computeLayout("scatter", items, SCATTER_SEED);
}

/**
 * Saves `magnetCount` magnets, repeating the samples as needed, and up to four boards.
 * `placementCount` overrides the number of magnets on each board.
 */
export async function createSampleCollection(services, assetStore, options) {
  const { magnetCount, boardCount, placementCount } = options;
  const drafts = await Promise.all(
    SAMPLE_MAGNETS.slice(0, magnetCount).map((sample) => createDraft(sample, assetStore)),
  );
  const repeatedDrafts = times(magnetCount, (index) => drafts[index % drafts.length]);
  const magnets = await services.magnets.createMagnets(repeatedDrafts);

  for (const sample of SAMPLE_BOARDS.slice(0, boardCount)) {
    const background = { backgroundType: "builtin", backgroundRef: sample.backgroundRef };
    const board = await services.boards.createBoard(sample.name, background);
    const endIndex = sample.startIndex + (placementCount ?? sample.magnetCount);
    const boardMagnets = magnets.slice(sample.startIndex, endIndex);
    await services.boards.saveArrangement(board.id, { transforms: arrangeMagnets(boardMagnets) });
  }
}
