import { readFileSync } from "node:fs";
import memoize from "lodash/memoize";
import { parse } from "opentype.js";

const getFontsourcePath = (name, weight) =>
  `node_modules/@fontsource/${name}/files/${name}-latin-${weight}-normal.woff`;

const FONT_PATHS = {
  "Alfa Slab One": getFontsourcePath("alfa-slab-one", 400),
  "Bebas Neue": getFontsourcePath("bebas-neue", 400),
  Cinzel: getFontsourcePath("cinzel", 900),
  Lobster: getFontsourcePath("lobster", 400),
  Pacifico: "assets/fonts/Pacifico-Regular.ttf",
  "Plus Jakarta Sans": "assets/fonts/PlusJakartaSans-ExtraBold.ttf",
  Righteous: getFontsourcePath("righteous", 400),
};

const loadFont = memoize((family) => {
  if (!FONT_PATHS[family]) {
    throw new RangeError(`font-family must be a key of FONT_PATHS, received "${family}"`);
  }
  return parse(new Uint8Array(readFileSync(FONT_PATHS[family])).buffer);
});

function parseAttributes(markup) {
  const matches = [...markup.matchAll(/([\w-]+)="([^"]*)"/g)];
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

/** Bends the baseline y = 0 into an arc. A positive `radius` puts the arc's centre below it. */
function bendPoint({ x, y }, radius) {
  const angle = x / radius;
  return { x: (radius - y) * Math.sin(angle), y: radius - (radius - y) * Math.cos(angle) };
}

function getCommandPoints(command) {
  return ["1", "2", ""]
    .map((suffix) => ({ x: command[`x${suffix}`], y: command[`y${suffix}`] }))
    .filter((point) => point.x !== undefined);
}

function createPathData(text, attributes) {
  const font = loadFont(attributes["font-family"]);
  const fontSize = Number(attributes["font-size"]);
  const letterSpacing = Number(attributes["letter-spacing"] ?? 0) / fontSize;
  const arcRadius = Number(attributes["data-arc-radius"] ?? 0);
  const outline = font.getPath(text, 0, 0, fontSize, { letterSpacing });
  const bounds = outline.getBoundingBox();

  const formatPoint = (point) => {
    const centeredPoint = { x: point.x - (bounds.x1 + bounds.x2) / 2, y: point.y };
    const { x, y } = arcRadius ? bendPoint(centeredPoint, arcRadius) : centeredPoint;
    return `${x + Number(attributes.x)},${y + Number(attributes.y)}`;
  };
  return outline.commands
    .map((command) => command.type + getCommandPoints(command).map(formatPoint).join(" "))
    .join("");
}

/**
 * Replaces each `<text>` element with a path centred on its `x`, so that the result does not depend
 * on system fonts. `data-arc-radius` bends the baseline, since librsvg has no `<textPath>`.
 */
export function outlineText(svg) {
  return svg.replace(
    /<text ([^>]*)>([^<]*)<\/text>/g,
    (element, attributeMarkup, text) =>
      `<path ${attributeMarkup} d="${createPathData(text, parseAttributes(attributeMarkup))}"/>`,
  );
}
