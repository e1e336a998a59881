import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/button/AppPressable";
import { AppText } from "@/components/common/AppText";
import { CheckMark } from "@/components/common/CheckMark";
import { MagnetImage } from "@/components/common/MagnetImage";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

const HIGHLIGHT_INSET = 2;

/** A magnet over its name and `caption`. With `isSelectable` it is a checkbox. */
export const MagnetTile = memo(function MagnetTile({
  magnet,
  caption,
  width,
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
      style={[styles.tile, { width }]}
      onPress={() => onPress(magnet.id)}
      onLongPress={onLongPress && (() => onLongPress(magnet.id))}
    >
      {isSelected && (
        <View style={[styles.highlight, { backgroundColor: colors.primaryContainer }]} />
      )}
      <View style={[styles.image, { height: imageSize }]}>
        <MagnetImage magnet={magnet} maxWidth={imageSize} maxHeight={imageSize} />
      </View>
      <AppText variant="label" align="center" numberOfLines={2}>
        {magnet.name}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="onSurfaceVariant" align="center" numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
      {isSelectable && <CheckMark isChecked={isSelected} style={styles.checkMark} />}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  highlight: { position: "absolute", inset: HIGHLIGHT_INSET, borderRadius: RADII.control },
  image: { alignItems: "center", justifyContent: "center", marginBottom: SPACING.sm },
  checkMark: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
});
