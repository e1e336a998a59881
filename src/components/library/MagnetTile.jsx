import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { AppText } from "@/components/common/AppText";
import { CheckMark } from "@/components/common/CheckMark";
import { MagnetImage } from "@/components/common/MagnetImage";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

const HIGHLIGHT_INSET = 2;

function TileText({ magnet: { name, story }, caption, isWide }) {
  const align = isWide ? "left" : "center";

  return (
    <View style={isWide && styles.wideText}>
      <AppText variant={isWide ? "bodyStrong" : "label"} align={align} numberOfLines={2}>
        {name}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="onSurfaceVariant" align={align} numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
      {isWide && story !== "" && (
        <AppText variant="footnote" numberOfLines={2} style={styles.story}>
          {story}
        </AppText>
      )}
    </View>
  );
}

/**
 * A magnet over its name and `caption`, in a column of `width`. With `isWide` it fills its row, with
 * the text and the start of the story beside the image. With `isSelectable` it is a checkbox.
 */
export const MagnetTile = memo(function MagnetTile({
  magnet,
  caption,
  width,
  isWide,
  isSelectable,
  isSelected,
  onPress,
  onLongPress,
}) {
  const { colors } = useAppTheme();
  const imageSize = width - 2 * SPACING.sm;

  return (
    <AppPressable
      testID="magnet-tile"
      role={isSelectable ? "checkbox" : "button"}
      aria-label={[magnet.name, caption].filter(Boolean).join(", ")}
      aria-checked={isSelectable ? isSelected : undefined}
      style={[styles.tile, isWide ? styles.wideTile : { width }]}
      onPress={() => onPress(magnet.id)}
      onLongPress={onLongPress && (() => onLongPress(magnet.id))}
    >
      {isSelected && (
        <View style={[styles.highlight, { backgroundColor: colors.primaryContainer }]} />
      )}
      <View style={[styles.image, { width: imageSize, height: imageSize }]}>
        <MagnetImage magnet={magnet} maxWidth={imageSize} maxHeight={imageSize} />
        {isSelectable && <CheckMark isChecked={isSelected} style={styles.checkMark} />}
      </View>
      <TileText magnet={magnet} caption={caption} isWide={isWide} />
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  wideTile: { flex: 1, flexDirection: "row", alignItems: "center" },
  highlight: { position: "absolute", inset: HIGHLIGHT_INSET, borderRadius: RADII.control },
  image: { alignItems: "center", justifyContent: "center", marginHorizontal: SPACING.xs },
  checkMark: { position: "absolute", top: -SPACING.xs, right: -SPACING.xs },
  wideText: { flex: 1, paddingHorizontal: SPACING.xs },
  story: { marginTop: SPACING.sm },
});
