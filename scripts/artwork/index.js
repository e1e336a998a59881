// Renders assets/ and dev/samples/ from the drawings in svg/.
// `npm run artwork -- tram icon` renders only the output paths that contain one of the arguments.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createGeometryJson, GEOMETRY_PATH } from "./createGeometryJson";
import { getCutoutPath, renderMagnetCutout } from "./cutouts";
import { createOriginalScene, PHOTO_SCENES } from "./photoScenes";
import { renderPhoto } from "./renderPhoto";
import { listDrawings, renderSvgFile } from "./renderSvg";

const PHOTO_ONLY_SURFACES = ["linen", "walnut"];
// These have too many colours for a 256-colour palette.
const TRUECOLOR_ILLUSTRATIONS = ["collector", "onboarding"];

const PALETTE_PNG = ["png", { palette: true, effort: 10 }];
const TRUECOLOR_PNG = ["png", { compressionLevel: 9, adaptiveFiltering: true }];
const JPEG = ["jpeg", { quality: 84, mozjpeg: true }];

function createImageTarget(outputPath, format, renderImage) {
  return {
    outputPath,
    createContent: async () => (await renderImage()).toFormat(...format).toBuffer(),
  };
}

function getIllustrationFormat(name) {
  return TRUECOLOR_ILLUSTRATIONS.includes(name) ? TRUECOLOR_PNG : PALETTE_PNG;
}

async function renderIcon(name) {
  const image = await renderSvgFile(`icons/${name}`);
  // App Store Connect rejects an app icon that has an alpha channel.
  return name === "icon" ? image.removeAlpha() : image;
}

/** The cutouts come first, because the photos and illustrations read their files. */
function listTargets() {
  const magnetIds = listDrawings("magnets");
  const backgrounds = listDrawings("surfaces").filter(
    (name) => !PHOTO_ONLY_SURFACES.includes(name),
  );
  return [
    ...magnetIds.map((id) =>
      createImageTarget(getCutoutPath(id), TRUECOLOR_PNG, () => renderMagnetCutout(id)),
    ),
    ...magnetIds.map((id) =>
      createImageTarget(`dev/samples/originals/${id}.jpg`, JPEG, () =>
        renderPhoto(createOriginalScene(id)),
      ),
    ),
    { outputPath: GEOMETRY_PATH, createContent: () => createGeometryJson(magnetIds) },
    ...Object.entries(PHOTO_SCENES).map(([id, scene]) =>
      createImageTarget(`dev/samples/photos/${id}.jpg`, JPEG, () => renderPhoto(scene)),
    ),
    ...backgrounds.map((name) =>
      createImageTarget(`assets/backgrounds/${name}.jpg`, JPEG, () =>
        renderSvgFile(`surfaces/${name}`),
      ),
    ),
    ...listDrawings("illustrations").map((name) =>
      createImageTarget(`assets/illustrations/${name}.png`, getIllustrationFormat(name), () =>
        renderSvgFile(`illustrations/${name}`),
      ),
    ),
    ...listDrawings("icons").map((name) =>
      createImageTarget(`assets/${name}.png`, TRUECOLOR_PNG, () => renderIcon(name)),
    ),
  ];
}

async function main(pathFilters) {
  const targets = listTargets().filter(
    ({ outputPath }) =>
      pathFilters.length === 0 || pathFilters.some((filter) => outputPath.includes(filter)),
  );
  if (targets.length === 0) {
    throw new RangeError(`No output path contains any of pathFilters: ${pathFilters.join(", ")}`);
  }
  for (const { outputPath, createContent } of targets) {
    const content = await createContent();
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, content);
    console.log(`${outputPath} (${Math.ceil(content.length / 1024)} KB)`);
  }
}

main(process.argv.slice(2));
