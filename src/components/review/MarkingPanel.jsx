import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/button/AppButton";
import { AppText } from "@/components/common/AppText";
import { IconBadge } from "@/components/common/IconBadge";
import { ScreenFooter } from "@/components/common/ScreenFooter";
import { COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/hooks/useTranslation";
import { TOOL_ICONS } from "./MarkingTools";

/** Says what to do next while an area is being marked, or why the last one was refused. */
export function MarkingPanel({ marking }) {
  const { tool, remainingCornerCount, error, isSubmitting, addWholePhoto } = marking;
  const { t, translateError } = useTranslation();
  const title = error
    ? t("marking.refused")
    : t(`marking.${tool}.instruction`, { count: remainingCornerCount });
  const message = error ? translateError(error) : t(`marking.${tool}.hint`);
  useAnnouncement(error ? message : title);

  return (
    <ScreenFooter>
      <View style={styles.instruction}>
        <IconBadge
          icon={error ? "alert-outline" : TOOL_ICONS[tool]}
          tone={error ? "error" : "primary"}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="footnote"
            color={error ? "error" : "onSurfaceVariant"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {message}
          </AppText>
        </View>
      </View>
      <AppButton
        variant="tonal"
        icon="fit-to-screen-outline"
        label={t("marking.wholePhoto")}
        disabled={isSubmitting}
        onPress={addWholePhoto}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // Tall enough for any of the messages, so that the photo does not move between two taps.
  instruction: { flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: 80 },
  text: { flex: 1 },
});
