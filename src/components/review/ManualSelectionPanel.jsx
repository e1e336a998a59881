import { StyleSheet } from "react-native";
import { ListRow } from "@/components/common/ListRow";
import { SectionCard } from "@/components/common/SectionCard";
import { SPACING } from "@/constants/theme";
import { useTranslation } from "@/hooks/useTranslation";
import { TOOL_ICONS } from "./MarkingTools";
import { PanelHeading } from "./PanelHeading";

/** Offers the marking tools when the photo has no candidate. */
export function ManualSelectionPanel({ onSelect }) {
  const { t } = useTranslation();

  return (
    <>
      <PanelHeading title={t("review.emptyTitle")} message={t("review.emptyMessage")} />
      <SectionCard style={styles.card}>
        {Object.entries(TOOL_ICONS).map(([tool, icon]) => (
          <ListRow
            key={tool}
            hasChevron
            icon={icon}
            aria-label={t(`marking.${tool}.title`)}
            title={t(`marking.${tool}.title`)}
            subtitle={t(`marking.${tool}.hint`)}
            onPress={() => onSelect(tool)}
          />
        ))}
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginTop: SPACING.md, marginBottom: SPACING.xs },
});
