import { ScrollView, StyleSheet } from "react-native";
import { ChipButton } from "@/components/button/ChipButton";
import { SPACING } from "@/constants/theme";
import { useTranslation } from "@/hooks/useTranslation";

export const TOOL_ICONS = { rectangle: "selection-drag", corners: "vector-square" };

export function MarkingTools({ disabled, onSelect }) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {Object.entries(TOOL_ICONS).map(([tool, icon]) => (
        <ChipButton
          key={tool}
          icon={icon}
          label={t(`marking.${tool}.title`)}
          disabled={disabled}
          onPress={() => onSelect(tool)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
