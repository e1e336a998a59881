import { readFileSync } from "node:fs";
import sharp from "sharp";
import { SHARED_FILTERS } from "./filters";
import { outlineText } from "./outlineText";

export const SVG_DIRECTORY = "scripts/artwork/svg";

// librsvg computes lighting normals per output pixel, so the filters assume this density (2×).
const RENDER_DENSITY_DPI = 144;

function inlineImages(svg) {
  return svg.replace(
    /href="([^"]+\.png)"/g,
    (attribute, imagePath) => `href="data:image/png;base64,${readFileSync(imagePath, "base64")}"`,
  );
}

function addSharedDefinitions(svg) {
  const definitions = readFileSync(`${SVG_DIRECTORY}/definitions.svg`, "utf8");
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

/** Rasterises `SVG_DIRECTORY/name.svg` at two pixels per user unit. */
export function renderSvgFile(name) {
  return renderSvg(readFileSync(`${SVG_DIRECTORY}/${name}.svg`, "utf8"));
}
