import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { AppPressable } from "@/components/button/AppPressable";
import { IconButton } from "@/components/button/IconButton";
import { ToolButton } from "@/components/button/ToolButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { SectionCard } from "@/components/common/SectionCard";
import { COMPACT_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from "@/constants/theme";
import { useTranslation } from "@/hooks/useTranslation";

const ACTIONS = [
  { command: "bringToFront", icon: "arrange-bring-forward", labelKey: "boardEditor.toFront" },
  { command: "sendToBack", icon: "arrange-send-backward", labelKey: "boardEditor.toBack" },
  { command: "removeMagnet", icon: "minus-circle-outline", labelKey: "boardEditor.remove" },
];

/** The selected magnet's name, which opens its details, and its actions: icons if `isCompact`. */
export function SelectionPanel({ editor, magnet, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ActionButton = isCompact ? IconButton : ToolButton;

  return (
    <SectionCard style={isCompact && styles.row}>
      <AppPressable
        aria-label={t("boardEditor.openDetails", { name: magnet.name })}
        style={[styles.row, styles.details, isCompact && styles.fill]}
        onPress={() => navigation.navigate("MagnetDetail", { magnetId: magnet.id })}
      >
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {magnet.name}
        </AppText>
        {!isCompact && (
          <AppText
            variant="footnote"
            color="onSurfaceVariant"
            align="right"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.fill}
          >
            {magnet.place}
          </AppText>
        )}
        <AppIcon name="chevron-right" color="onSurfaceVariant" />
      </AppPressable>
      {!isCompact && <Divider bold />}
      <View style={[styles.row, styles.actions]}>
        {ACTIONS.map(({ command, icon, labelKey }) => (
          <ActionButton
            key={command}
            icon={icon}
            label={t(labelKey)}
            onPress={() => editor[command](magnet.id)}
          />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  details: {
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  name: { flexShrink: 1 },
  actions: { paddingHorizontal: SPACING.xs },
});
