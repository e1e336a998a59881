import memoize from "lodash/memoize";
import range from "lodash/range";
import { getCutoutPath } from "./cutouts";
import { createDropShadow } from "./filters";
import { renderSvg, renderSvgFile } from "./renderSvg";

const UNSCALED_DENSITY_DPI = 72;
const THICKNESS_RATIO = 0.03;
const SIDE_LAYER_COUNT = 6;

const renderSurface = memoize((name) => renderSvgFile(`surfaces/${name}`));

const createMagnetMarkup = ({ id, x, y, size, degrees }) =>
  `<image href="${getCutoutPath(id)}" x="${-size / 2}" y="${-size / 2}" width="${size}"
    height="${size}" transform="translate(${x} ${y}) rotate(${degrees})"/>`;

/** The magnets' faces lie in the camera's plane. Their sides and shadows lie below it. */
function createSceneMarkup(magnets, camera, { x, y, width, height }) {
  const thickness = Math.max(0, ...magnets.map(({ size }) => size)) * THICKNESS_RATIO;
  const createLayer = (depth) =>
    `<use href="#faces" transform="${camera.getElevationTransform(-depth)}"/>`;
  const sideLayers = range(SIDE_LAYER_COUNT, 0).map((index) =>
    createLayer((thickness * index) / SIDE_LAYER_COUNT),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">
    <filter id="sides" filterUnits="userSpaceOnUse" x="${x}" y="${y}" width="${width}" height="${height}">
      <feColorMatrix values="0.5 0 0 0 0  0 0.48 0 0 0  0 0 0.46 0 0  0 0 0 1 0"/>
      ${createDropShadow(1.5, 0.4)}
      ${createDropShadow(thickness * 0.6, 0.3)}
    </filter>
    <g filter="url(#sides)">${sideLayers.join("")}</g>
    <g id="faces">${magnets.map(createMagnetMarkup).join("")}</g>
  </svg>`;
}

/** Renders the `bounds` rectangle of the camera's plane as RGBA bytes, one pixel per plane unit. */
export async function renderScenePlane({ surface, magnets }, camera, bounds) {
  const overlay = await renderSvg(createSceneMarkup(magnets, camera, bounds), UNSCALED_DENSITY_DPI);
  return (await renderSurface(surface))
    .clone()
    .resize(bounds.width, bounds.height)
    .composite([{ input: await overlay.png().toBuffer() }])
    .raw()
    .toBuffer();
}
