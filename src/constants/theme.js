export const APPEARANCES = ["system", "light", "dark"];

// Colours that lie over a photo or a board, and so are the same in both schemes.
const MEDIA_COLORS = {
  scrim: "rgba(0, 0, 0, 0.5)",
  onMedia: "#ffffff",
  mediaAccent: "#35bdeb",
};

export const SCHEME_COLORS = {
  light: {
    ...MEDIA_COLORS,
    primary: "#08759a",
    onPrimary: "#ffffff",
    primaryContainer: "#e1f2f8",
    background: "#f4f5f6",
    surface: "#ffffff",
    onSurface: "#11181c",
    onSurfaceVariant: "#5f686e",
    outline: "#848d93",
    outlineVariant: "#e3e6e8",
    error: "#c2361f",
    onError: "#ffffff",
    errorContainer: "#fcece9",
    inverseSurface: "#22282c",
    inverseOnSurface: "#f4f5f6",
    inversePrimary: "#6fd2f5",
  },
  dark: {
    ...MEDIA_COLORS,
    primary: "#35bdeb",
    onPrimary: "#0b1a20",
    primaryContainer: "#12323e",
    background: "#121212",
    surface: "#1e1f21",
    onSurface: "#ececec",
    onSurfaceVariant: "#9ba1a6",
    outline: "#70767b",
    outlineVariant: "#323437",
    error: "#ff8a75",
    onError: "#2b0d08",
    errorContainer: "#43201a",
    inverseSurface: "#e3e6e8",
    inverseOnSurface: "#11181c",
    inversePrimary: "#066585",
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { control: 12, card: 14, dialog: 16, addButton: 18, sheet: 20, pill: 999 };
export const ICON_SIZES = { small: 18, medium: 22, large: 26 };
export const TOUCH_TARGET_SIZE = 44;

export const DOUBLE_TAP_TIMEOUT_MS = 300;

export const SHADOWS = {
  card: "0 1px 3px rgba(0, 0, 0, 0.06)",
  board: "0 2px 8px rgba(0, 0, 0, 0.16)",
  boardBevel: "inset 0 1px 2px rgba(255, 255, 255, 0.4), inset 0 -1px 3px rgba(0, 0, 0, 0.22)",
  raised: "0 4px 12px rgba(0, 0, 0, 0.2)",
};

// Android ignores `fontWeight` for a loaded font, so each weight is a family of its own.
export const FONT_FAMILIES = {
  400: "PlusJakartaSans-Regular",
  600: "PlusJakartaSans-SemiBold",
  700: "PlusJakartaSans-Bold",
  800: "PlusJakartaSans-ExtraBold",
};
export const WORDMARK_FONT_FAMILY = "Pacifico-Regular";

export const TEXT_VARIANTS = {
  title: { fontSize: 23, lineHeight: 30, fontWeight: "800" },
  header: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  section: { fontSize: 17, lineHeight: 24, fontWeight: "700" },
  button: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
};

/** The largest text scale. iOS offers up to 3.6, at which one word is wider than a button. */
export const MAX_FONT_SCALE = 2;
/** The largest text scale in bars and other controls whose height cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;
