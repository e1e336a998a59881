import { createEllipse, createRectangle, translateRing } from "./shapes";

const FACE_COLORS = ["#1f6fb2", "#1d8a5b", "#e5b422", "#7b4bb0", "#18a5b5", "#d9559b"];
const MOTIF_COLORS = [...FACE_COLORS, "#f6ecc9", "#16324f"];
const MARKER_COLOR = "#ff0000";
const SIDE_WALL_COLOR = "#33302e";
const MOTIF_COUNT = 7;
const SIDE_WALL_STEP_MM = 0.1;
const BORDER_INNER_SCALE = 0.86;
const SHADOW_OFFSET_PER_THICKNESS = { x: 0.4, y: 0.6 };
const SHADOW_BLUR_MM = 0.9;

function drawPath(rings, attributes) {
  const commands = rings.map((ring) => `M${ring.map(({ x, y }) => `${x},${y}`).join("L")}Z`);
  return `<path d="${commands.join("")}" fill-rule="evenodd" clip-rule="evenodd" ${attributes}/>`;
}

function drawShadow({ frontalRings, projectRing }, { thicknessMm, shadowOpacity }) {
  const { x, y } = SHADOW_OFFSET_PER_THICKNESS;
  const offset = { x: x * thicknessMm, y: y * thicknessMm };
  const rings = frontalRings.map((ring) => projectRing(translateRing(ring, offset), 0));
  return drawPath(rings, `fill-opacity="${shadowOpacity}"`);
}

function drawSideWall({ frontalRings, projectRing }, { thicknessMm }) {
  return Array.from({ length: Math.floor(thicknessMm / SIDE_WALL_STEP_MM) }, (_, index) => {
    const rings = frontalRings.map((ring) => projectRing(ring, index * SIDE_WALL_STEP_MM));
    return drawPath(rings, `fill="${SIDE_WALL_COLOR}"`);
  }).join("");
}

/** Draws random motifs, and a red marker in the top left quarter that shows the orientation. */
function drawArtwork({ widthMm, heightMm, projectRing }, random) {
  const drawMotif = (ring, { x, y }, color) => {
    const positioned = translateRing(ring, { x: x * widthMm, y: y * heightMm });
    return drawPath([projectRing(positioned)], `fill="${color}"`);
  };
  const motifs = Array.from({ length: MOTIF_COUNT }, () =>
    drawMotif(
      createEllipse(widthMm * random.getNumber(0.1, 0.5), heightMm * random.getNumber(0.1, 0.4)),
      { x: random.getNumber(-0.4, 0.4), y: random.getNumber(-0.4, 0.4) },
      random.pickItem(MOTIF_COLORS),
    ),
  );
  const marker = createRectangle(0.16 * widthMm, 0.16 * heightMm);
  return motifs.join("") + drawMotif(marker, { x: -0.25, y: -0.25 }, MARKER_COLOR);
}

function drawFace(magnet, index, random) {
  const { frontalRings, projectRing, borderColor, color = random.pickItem(FACE_COLORS) } = magnet;
  const [outline, ...holes] = frontalRings.map((ring) => projectRing(ring));
  const scale = borderColor ? BORDER_INNER_SCALE : 1;
  const printOutline = frontalRings[0].map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const printRings = [projectRing(printOutline), ...holes];
  return `${borderColor ? drawPath([outline, ...holes], `fill="${borderColor}"`) : ""}
    ${drawPath(printRings, `fill="${color}"`)}
    <clipPath id="print${index}">${drawPath(printRings, "")}</clipPath>
    <g clip-path="url(#print${index})">${drawArtwork(magnet, random)}</g>`;
}

// Drawn in percent of the frame, outside the default `fillRatio`.
const CLUTTER_ELEMENTS = {
  tableEdge: `<path d="M86,0L100,0L100,100L96,100Z" fill="#2b2622"/>`,
  doorEdge: `<path d="M0,93L100,95L100,96L0,94Z" fill="#222"/>`,
  handle: `<rect x="3" y="-5" width="4" height="80" rx="2" fill="#85888c" stroke="#444" stroke-width="0.3"/>`,
};

/** Returns an SVG of everything that lies on the surface. */
export function drawScene(magnets, options, random) {
  const { width, height, clutter, pixelsPerMm } = options;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="blur"><feGaussianBlur stdDeviation="${SHADOW_BLUR_MM * pixelsPerMm}"/></filter>
    <g transform="scale(${width / 100} ${height / 100})">
      ${clutter.map((name) => CLUTTER_ELEMENTS[name]).join("")}
    </g>
    <g filter="url(#blur)">${magnets.map((magnet) => drawShadow(magnet, options)).join("")}</g>
    ${magnets.map((magnet) => drawSideWall(magnet, options)).join("")}
    ${magnets.map((magnet, index) => drawFace(magnet, index, random)).join("")}
  </svg>`;
}
