import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { ListRow } from "@/components/common/ListRow";
import { SectionCard } from "@/components/common/SectionCard";
import { FIELD_ICONS } from "@/constants/magnetFields";
import { SPACING } from "@/constants/theme";
import { useTranslation } from "@/hooks/useTranslation";

export function StoryCard({ story, onAdd }) {
  const { t } = useTranslation();

  if (story === "") {
    return (
      <SectionCard>
        <ListRow
          icon={FIELD_ICONS.story}
          title={t("magnet.add.story")}
          subtitle={t("magnet.storyPrompt")}
          hasChevron
          onPress={onAdd}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard style={styles.card}>
      <AppText role="heading" variant="section">
        {t("magnet.story")}
      </AppText>
      <AppText selectable>{story}</AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg },
});
