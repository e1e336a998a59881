const BLUR_RADII = [1, 2, 4, 8, 16, 32];
const LIGHT_AZIMUTH_DEGREES = 240;
const METAL_COLOR = "#e3b95f";

const createFilter = (id, primitives) =>
  `<filter id="${id}" x="-30%" y="-30%" width="160%" height="160%">${primitives}</filter>`;

/** Shades the `color` input as a solid whose height is the blurred alpha of the `shape` input. */
const createLighting = ({ color, shape, radius }) => `
  <feGaussianBlur in="${shape}" stdDeviation="${radius}" result="height"/>
  <feDiffuseLighting surfaceScale="${radius * 4}" diffuseConstant="0.653">
    <feDistantLight azimuth="${LIGHT_AZIMUTH_DEGREES}" elevation="50"/>
  </feDiffuseLighting>
  <feGaussianBlur stdDeviation="${radius / 5}"/>
  <feComponentTransfer>
    <feFuncR type="table" tableValues="0.27 0.5 1"/>
    <feFuncG type="table" tableValues="0.19 0.5 1"/>
    <feFuncB type="table" tableValues="0.15 0.5 0.95"/>
  </feComponentTransfer>
  <feBlend in2="${color}" mode="hard-light" result="shaded"/>
  <feSpecularLighting in="height" surfaceScale="${radius * 4}" specularConstant="0.72" specularExponent="90">
    <feDistantLight azimuth="${LIGHT_AZIMUTH_DEGREES}" elevation="26"/>
  </feSpecularLighting>
  <feGaussianBlur stdDeviation="${radius / 7}"/>
  <feComposite in2="shaded" operator="over"/>
  <feComposite in2="SourceAlpha" operator="in"/>`;

/** Puts a shadow under the previous result. librsvg's feDropShadow would redraw SourceGraphic. */
export const createDropShadow = (radius, opacity) => `
  <feOffset result="caster"/>
  <feColorMatrix values="0 0 0 0 0.08  0 0 0 0 0.06  0 0 0 0 0.05  0 0 0 ${opacity} 0"/>
  <feGaussianBlur stdDeviation="${radius * 0.8}"/>
  <feOffset dx="${radius * 0.35}" dy="${radius}"/>
  <feComposite in="caster" operator="over"/>`;

function createSizedFilters(radius) {
  const lighting = createLighting({ color: "SourceGraphic", shape: "SourceAlpha", radius });
  return [
    createFilter(`bevel-${radius}`, lighting),
    createFilter(`relief-${radius}`, lighting + createDropShadow(Math.sqrt(radius) * 1.5, 0.45)),
    createFilter(
      `shadow-${radius}`,
      createDropShadow(radius / 3, 0.36) + createDropShadow(radius, 0.24),
    ),
    createFilter(`blur-${radius}`, `<feGaussianBlur stdDeviation="${radius}"/>`),
  ];
}

const CLOISONNE_FILTER = createFilter(
  "cloisonne",
  `<feFlood flood-color="${METAL_COLOR}"/>
  <feBlend in2="SourceGraphic" mode="difference"/>
  <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -9 -9 -9 0 1.2"/>
  <feComposite in2="SourceAlpha" operator="in" result="metalMask"/>
  <feComposite in="SourceGraphic" in2="metalMask" operator="in"/>
  ${createDropShadow(1.6, 0.6)}
  <feComposite in2="SourceGraphic" operator="over" result="inlaid"/>
  ${createLighting({ color: "inlaid", shape: "metalMask", radius: 1.3 })}`,
);

/**
 * Filters available to every drawing, with N from BLUR_RADII: `bevel-N` rounds a shape's edges,
 * `relief-N` also casts a shadow, `shadow-N` only casts a shadow, and `blur-N` blurs. `cloisonne`
 * raises everything painted in METAL_COLOR above the other colours.
 */
export const SHARED_FILTERS = [...BLUR_RADII.flatMap(createSizedFilters), CLOISONNE_FILTER].join(
  "",
);
