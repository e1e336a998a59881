import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { SHARED_FILTERS } from "./filters";
import { outlineText } from "./outlineText";

const SVG_DIRECTORY = "scripts/artwork/svg";

// librsvg computes lighting normals per output pixel, so the filters assume this density (2×).
const RENDER_DENSITY_DPI = 144;

const readSvg = (name) => readFileSync(path.join(SVG_DIRECTORY, `${name}.svg`), "utf8");

/** Lists the SVG files in `SVG_DIRECTORY/directory` by name, without the extension. */
export function listDrawings(directory) {
  return readdirSync(path.join(SVG_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith(".svg"))
    .map((fileName) => path.basename(fileName, ".svg"));
}

function inlineImages(svg) {
  return svg.replace(
    /href="([^"]+\.png)"/g,
    (attribute, imagePath) => `href="data:image/png;base64,${readFileSync(imagePath, "base64")}"`,
  );
}

/** Makes the ids in filters.js and svg/definitions available to `svg`. */
function addSharedDefinitions(svg) {
  const definitions = listDrawings("definitions")
    .map((name) => readSvg(`definitions/${name}`))
    .join("");
  return svg.replace(
    /<svg ([^>]*)>/,
    `<svg color-interpolation-filters="sRGB" $1><defs>${SHARED_FILTERS}${definitions}</defs>`,
  );
}

/** Runs the pending operations of `image`, because sharp applies them in a fixed order. */
export async function flushImage(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } });
}

/** Rasterises SVG markup. An `href` to a PNG file is relative to the project root. */
export function renderSvg(svg, density = RENDER_DENSITY_DPI) {
  const markup = inlineImages(outlineText(addSharedDefinitions(svg)));
  return flushImage(sharp(Buffer.from(markup), { density }));
}

/** Rasterises `SVG_DIRECTORY/name.svg` at twice its nominal size. */
export function renderSvgFile(name) {
  return renderSvg(readSvg(name));
}
