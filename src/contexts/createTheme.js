import mapValues from "lodash/mapValues";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { CJK_LANGUAGES } from "@/constants/languages";
import { FONT_FAMILIES, RADII, SCHEME_COLORS, TEXT_VARIANTS } from "@/constants/theme";

// The app's font has no Chinese, Japanese or Korean glyphs.
function getFont(fontWeight, language) {
  return CJK_LANGUAGES.includes(language)
    ? { fontFamily: "System", fontWeight }
    : { fontFamily: FONT_FAMILIES[fontWeight], fontWeight: "normal" };
}

// Paper's remaining Material roles, each mapped to a token so that no default colour shows.
function getMaterialColors(colors) {
  const { primary, onPrimary, primaryContainer, surface } = colors;
  return {
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: primary,
    onBackground: colors.onSurface,
    surfaceVariant: colors.outlineVariant,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: colors.outline,
    onErrorContainer: colors.error,
    shadow: "#000000",
    backdrop: colors.scrim,
    elevation: {
      ...mapValues(MD3LightTheme.colors.elevation, () => surface),
      level0: "transparent",
    },
  };
}

/** Returns a Paper theme that also carries our `typography` and React Navigation's theme. */
export function createTheme(scheme, language) {
  const colors = SCHEME_COLORS[scheme];
  const isDark = scheme === "dark";
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    roundness: RADII.control,
    colors: { ...getMaterialColors(colors), ...colors },
    fonts: configureFonts({ config: { ...getFont("400", language), letterSpacing: 0 } }),
    typography: mapValues(TEXT_VARIANTS, (variant) => ({
      ...variant,
      ...getFont(variant.fontWeight, language),
    })),
    navigationTheme: {
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
      fonts: mapValues({ regular: "400", medium: "600", bold: "700", heavy: "800" }, (weight) =>
        getFont(weight, language),
      ),
    },
  };
}
